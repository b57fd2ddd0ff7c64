import { Component } from 'react';

/**
 * Replaces react-native-svg's Path. Paths are most of a screen's elements, and the preset creates
 * six mock functions for each native view.
 */
export class Path extends Component {
  /** Reanimated calls this for an animated path. */
  setNativeProps() {}

  render() {
    return null;
  }
}
