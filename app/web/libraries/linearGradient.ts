// Only the skeleton's shimmer is a gradient, and the masked view's stand-in does not draw it.
export {View as default} from 'react-native';
