import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { updateSettings } from '../../actions/updateSettings';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Illustration } from '../../components/Illustration';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useBottomInset } from '../../components/useBottomInset';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { Disclaimer } from '../About/Disclaimer';
import { NoticeRow } from '../About/NoticeRow';
import { describeSaveFailure } from '../forms/saveFailure';

const MIN_TALL_WINDOW_HEIGHT = 780;

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactElement {
  const styles = useStyles();
  const services = useServices();
  const { isLargeText } = useTheme();
  const paddingBottom = useBottomInset() + SPACING.sm;
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const acceptance = useMutation({
    mutationFn: () => updateSettings(services, { disclaimerAcceptedAt: services.clock.getNow() }),
  });

  // The buttons follow the text instead of floating over it, so nobody accepts a disclaimer that is off screen.
  return (
    <Screen>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <View style={styles.introduction}>
          <Illustration name="medications" height={isTall && !isLargeText ? 200 : 120} />
          <Text role="heading" variant="title" align="center" maxScale={1.6} style={styles.title}>
            Everyone’s medications, in one calm place
          </Text>
          <NoticeRow icon={Lock} title="Stays on this phone" text="No account, no ads, no tracking." />
          <Disclaimer />
        </View>
        {acceptance.isError && <Banner kind="error" text={describeSaveFailure(acceptance.error)} />}
        <Button label="I understand" isBusy={acceptance.isPending} onPress={() => acceptance.mutate()} />
        <Button
          label="Restore from a backup"
          variant="quiet"
          size="compact"
          onPress={() => navigation.navigate('Restore')}
        />
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 20,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xs,
  },
  title: { alignSelf: 'center', maxWidth: isLargeText ? undefined : 310, marginBottom: SPACING.xs },
}));
