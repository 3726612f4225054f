import nativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import {Component, createElement} from 'react';

/** The size of the window under Jest, and of every view that asks for its layout. */
export const WINDOW_SIZE = {width: 390, height: 844};

/** Replaces `View` under Jest, where nothing is laid out, so that `onLayout` is still called. */
export default class LayoutView extends Component {
  componentDidMount() {
    const {onLayout} = this.props;
    onLayout?.({nativeEvent: {layout: {x: 0, y: 0, ...WINDOW_SIZE}}});
  }

  render() {
    return createElement('View', this.props);
  }
}

Object.assign(LayoutView.prototype, nativeMethods);
