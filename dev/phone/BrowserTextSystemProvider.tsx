import { useMemo, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Platform, Text, TextInput, type TextProps } from 'react-native';

import { useFontScale } from '@/ui/layout/useFontScale';
import { TextSystemContext, type TextSystem } from '@/ui/TextSystemContext';

import { scaleTextStyle } from './scaleTextStyle';

function ScaledText(props: TextProps): ReactElement {
  return <Text {...props} style={scaleTextStyle(props, useFontScale())} />;
}

function ScaledTextInput(props: ComponentProps<TextSystem['ScaledTextInput']>): ReactElement {
  return <TextInput {...props} style={scaleTextStyle(props, useFontScale())} />;
}

interface BrowserTextSystemProviderProps {
  fontScale: number;
  children: ReactNode;
}

/** Applies `fontScale` in a browser, which has no system text size. A phone keeps its own setting. */
export function BrowserTextSystemProvider({
  fontScale,
  children,
}: BrowserTextSystemProviderProps): ReactNode {
  const textSystem = useMemo(() => ({ ScaledText, ScaledTextInput, fontScale }), [fontScale]);
  if (Platform.OS !== 'web') return children;
  return <TextSystemContext value={textSystem}>{children}</TextSystemContext>;
}
