// The web's navigator has no gestures, and the library would be read and run at every start.
export { View as GestureRoot } from 'react-native';
