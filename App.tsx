import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Recoverable} from './src/components/Recoverable';
import {ServicesProvider} from './src/context/services';
import {useIsDark} from './src/context/theme';
import {Navigation} from './src/navigation';
import {StartUp} from './src/screens/auth/StartUp';
import {FeedbackLayer} from './src/screens/shared/FeedbackLayer';
import {PaletteProvider} from './src/theme';

export default function App() {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <PaletteProvider dark={useIsDark()}>
          <StatusBar barStyle="light-content" />
          <Recoverable>
            <ServicesProvider>
              <StartUp>
                <Navigation />
              </StartUp>
            </ServicesProvider>
          </Recoverable>
          <FeedbackLayer />
        </PaletteProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
