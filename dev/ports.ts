export const host = '127.0.0.1';

export const ports = {
    auth: 9099,
    firestore: 8080,
    functions: 5001,
    metro: 8081,
    preview: 8082,
} as const;

export const previewUrl = `http://${host}:${ports.preview}/`;
