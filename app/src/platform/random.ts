export { getRandomBytes as randomBytes, randomUUID as newId } from 'expo-crypto';
