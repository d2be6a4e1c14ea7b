import {type ReactElement, useEffect, useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {ErrorBoundary} from './src/components/feedback/ErrorBoundary';
import {FeedbackHost} from './src/components/feedback/FeedbackHost';
import {ThemeView} from './src/components/layout/ThemeView';
import {FeedbackProvider} from './src/context/feedbackContext';
import {LanguageProvider} from './src/context/languageContext';
import {RuntimeContext} from './src/context/runtimeContext';
import {ThemeProvider} from './src/context/themeContext';
import type {Dependencies} from './src/features/dependencies';
import {SessionGate} from './src/navigations/SessionGate';
import {createStore} from './store';

export function App({
  dependencies,
}: {
  dependencies: Dependencies;
}): ReactElement {
  const [{store, persistor, runtime}] = useState(() =>
    createStore(dependencies),
  );

  useEffect(() => {
    runtime.start();
    return () => {
      runtime.stop();
    };
  }, [runtime]);

  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <RuntimeContext value={runtime}>
            <Provider store={store}>
              <PersistGate persistor={persistor}>
                <LanguageProvider>
                  <ThemeProvider>
                    <FeedbackProvider>
                      <ThemeView className="flex-1 bg-background">
                        <ErrorBoundary
                          onError={error => runtime.reportIfUnexpected(error)}>
                          <SessionGate />
                        </ErrorBoundary>
                        <FeedbackHost />
                      </ThemeView>
                    </FeedbackProvider>
                  </ThemeProvider>
                </LanguageProvider>
              </PersistGate>
            </Provider>
          </RuntimeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
