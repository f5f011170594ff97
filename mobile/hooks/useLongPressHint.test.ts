import { act } from "@testing-library/react-native";

import { createFakeServices } from "../services/fakes/createFakeServices";
import { renderDataHook } from "../testing/renderDataHook";
import { useLongPressHint } from "./useLongPressHint";

test("is visible on a fresh install", async () => {
  const { result } = await renderDataHook(createFakeServices(), useLongPressHint);
  expect(result.current.isHintVisible).toBe(true);
});

test("stays dismissed after a restart", async () => {
  const services = createFakeServices();
  const firstLaunch = await renderDataHook(services, useLongPressHint);
  await act(async () => firstLaunch.result.current.dismissHint());
  const secondLaunch = await renderDataHook(services, useLongPressHint);
  expect(secondLaunch.result.current.isHintVisible).toBe(false);
});

test("can be dismissed while writes fail", async () => {
  const services = createFakeServices();
  services.storage.failWrites = true;
  const { result } = await renderDataHook(services, useLongPressHint);
  await act(async () => result.current.dismissHint());
  expect(result.current.isHintVisible).toBe(false);
});
