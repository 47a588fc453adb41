import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Radar} from '../../components/charts/Radar';
import type {RadarDotData} from '../../components/charts/RadarDot';
import {Icon} from '../../components/icons/Icon';
import {Group} from '../../components/lists/Group';
import {ListRow} from '../../components/lists/ListRow';
import {spacing, useTheme} from '../../helpers/theme';
import type {OnboardingPage} from './messages';

const exampleDots: RadarDotData[] = [
  {seed: 8, color: 'danger', isLarge: true},
  {seed: 13, color: 'danger', isLarge: true},
  {seed: 3, color: 'accent', isLarge: false},
  {seed: 10, color: 'accent', isLarge: false},
];

/** The height of everything but the picture. A small phone has no room for it. */
const RESERVED_HEIGHT = 570;
const MIN_PICTURE_SIZE = 90;
const MAX_PICTURE_SIZE = 210;

export const OnboardingCard = ({
  page,
  isCurrent,
}: {
  page: OnboardingPage;
  isCurrent: boolean;
}) => {
  const theme = useTheme();
  const {width, height} = useWindowDimensions();
  const pictureSize = Math.min(MAX_PICTURE_SIZE, height - RESERVED_HEIGHT);
  const isToolPage = page.icon === 'camera';
  return (
    <ScrollView
      aria-hidden={!isCurrent}
      style={{width}}
      contentContainerStyle={styles.content}>
      {pictureSize >= MIN_PICTURE_SIZE && (
        <View style={styles.picture}>
          <Radar
            size={pictureSize}
            dots={isToolPage ? exampleDots : []}
            isSweeping={isToolPage}>
            <Icon
              name={page.icon}
              color={theme.accent}
              size={Math.max(18, pictureSize * 0.14)}
            />
          </Radar>
        </View>
      )}
      <AppText
        role="heading"
        variant="display"
        isCentered
        maxFontSizeMultiplier={1.4}>
        {page.title}
      </AppText>
      <Group>
        {page.rows.map(({icon, title, text}) => (
          <ListRow key={title} icon={icon} title={title} lines={[text]} />
        ))}
      </Group>
      {page.note !== undefined && (
        <AppText variant="detail" color="textSecondary" isCentered>
          {page.note}
        </AppText>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.screen,
    gap: spacing.screen,
  },
  picture: {alignItems: 'center'},
});
