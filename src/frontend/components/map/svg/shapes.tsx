export {Circle, G, Path} from 'react-native-svg';
