/** Unencrypted storage. The vault encrypts each value before it is written here. */
export { default } from '@react-native-async-storage/async-storage';
