// A browser keeps the focused field in view by itself.
export { Fragment as KeyboardRoot } from 'react';
export { ScrollView as KeyboardScroll, View as KeyboardLift } from 'react-native';
