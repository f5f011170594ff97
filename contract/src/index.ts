export * from "./api";
export * from "./languages";
export * from "./lookup-keys";
export * from "./query";
export * from "./suggestion-order";
