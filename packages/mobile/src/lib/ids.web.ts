// expo-crypto's randomUUID is missing on plain http, which is how a home network reaches the server.
export { v4 as newId } from 'uuid';
