// expo-crypto calls crypto.randomUUID, which a page on plain HTTP lacks.
export {v4 as randomUUID} from 'uuid';
