import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { Text } from './Text';

interface ModalHeadingProps {
  title: string;
  maxScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** The title of a sheet or dialog. It takes the screen reader's focus, which would stay on the covered screen. */
export function ModalHeading({ title, maxScale, style }: ModalHeadingProps): ReactElement {
  const { device } = useServices();
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    if (viewRef.current !== null) device.moveScreenReaderFocus(viewRef.current);
  }, [device, title]);
  return (
    <View ref={viewRef} accessible role="heading" style={style}>
      <Text variant="heading" maxScale={maxScale}>
        {title}
      </Text>
    </View>
  );
}
