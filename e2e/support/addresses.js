const API_PORT = Number(process.env.E2E_API_PORT ?? 8100);
const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 5273);

module.exports = {
  API_PORT,
  API_URL: `http://localhost:${API_PORT}`,
  PREVIEW_URL: `http://localhost:${PREVIEW_PORT}`,
};
