import { setupLogBox } from '@expo/log-box';
import LogBox from '@expo/log-box/LogBox';

/** LegendList's browser build forwards these two ScrollView props to a DOM element. */
const IGNORED_MESSAGE_PATTERN = /does not recognize the `keyboard(DismissMode|ShouldPersistTaps)`/;

/** Installs Expo's error overlay. The `LogBox` that react-native-web exports has no effect. */
export function installLogBox(): void {
  setupLogBox();
  LogBox.ignoreLogs([IGNORED_MESSAGE_PATTERN]);
}
