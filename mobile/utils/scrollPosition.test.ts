import { getInitialScrollProps } from "./scrollPosition";

const ITEMS = [{ key: "first" }, { key: "second" }];

test("restores a position down the list by its anchor item", () => {
  const position = { contentOffset: 900, anchor: { key: "second", offset: 12 } };
  expect(getInitialScrollProps(position, ITEMS)).toEqual({
    initialScrollIndex: { index: 1, viewOffset: -12 },
  });
});

test.each(["first", "removed"])("uses the content offset if the anchor is the %s item", (key) => {
  const position = { contentOffset: 30, anchor: { key, offset: -110 } };
  expect(getInitialScrollProps(position, ITEMS)).toEqual({ initialScrollOffset: 30 });
});

test("starts a new entry at the top", () => {
  expect(getInitialScrollProps(undefined, ITEMS)).toEqual({});
});
