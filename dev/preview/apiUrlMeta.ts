/** The `<meta>` element through which the preview server gives an exported build its API URL. */
export const API_URL_META_NAME = "akin-api-url";
