// React Navigation's routers, without the headers, animation and measuring that its own views load in a browser.
import { createNavigatorFactory, StackRouter, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Layer } from './Layer.web';
import { View } from './primitives';

type Options = Parameters<typeof useNavigationBuilder>[1] & { children: ReactNode };

function StackNavigator(options: Options): ReactElement {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, options);
  return (
    <NavigationContent>
      <View style={styles.layers}>
        {state.routes.map(({ key }, index) => (
          <Layer key={key} isShown={index === state.index} takesFocus={index > 0}>
            {descriptors[key]!.render()}
          </Layer>
        ))}
      </View>
    </NavigationContent>
  );
}

function TabNavigator({ tabBar, ...options }: Options & { tabBar: (props: object) => ReactNode }): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, options);
  const chosen = state.routes[state.index]!.key;
  const [opened, setOpened] = useState([chosen]);
  if (!opened.includes(chosen)) setOpened([...opened, chosen]);
  return (
    <NavigationContent>
      <View style={styles.layers}>
        {opened.map((key) => (
          <Layer key={key} isShown={key === chosen}>
            {descriptors[key]?.render()}
          </Layer>
        ))}
      </View>
      {tabBar({ state, navigation })}
    </NavigationContent>
  );
}

export const createStackNavigator = createNavigatorFactory(StackNavigator);
export const createTabNavigator = createNavigatorFactory(TabNavigator);

const styles = StyleSheet.create({
  // Their own stacking context, so that a toast lies over them all.
  layers: { flex: 1, zIndex: 0 },
});
