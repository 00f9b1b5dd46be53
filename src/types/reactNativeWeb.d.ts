import 'react-native';

declare module 'react-native' {
  interface ViewProps {
    /** Blocks keyboard focus in a browser. Phones ignore it. */
    inert?: boolean;
  }
}
