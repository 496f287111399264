import { type ComponentType, createContext, type Ref } from 'react';
import { Text, TextInput, type TextInputProps, type TextProps } from 'react-native';

/** The components that apply the system's text size. An ancestor of `App` may replace React Native's own. */
export interface TextSystem {
  ScaledText: ComponentType<TextProps>;
  ScaledTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  /** The scale that both components apply, if it differs from the window's. */
  fontScale?: number;
}

export const TextSystemContext = createContext<TextSystem>({ ScaledText: Text, ScaledTextInput: TextInput });
