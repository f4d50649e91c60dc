export const cases = {
  'GET /health': { isPublic: 'Returns no data' },
  'GET /openapi.json': { isPublic: 'Describes the API' },
};
