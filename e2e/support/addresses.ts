export const APP_PORT = 8082;
export const APP_URL = `http://localhost:${APP_PORT}`;
export const API_URL = 'http://127.0.0.1:8001';
