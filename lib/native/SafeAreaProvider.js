import {
  initialWindowMetrics,
  SafeAreaProvider as InsetsProvider,
} from 'react-native-safe-area-context';

/** Without `initialMetrics`, the provider renders nothing until it has measured the insets. */
export default function SafeAreaProvider({children}) {
  return (
    <InsetsProvider initialMetrics={initialWindowMetrics}>
      {children}
    </InsetsProvider>
  );
}
