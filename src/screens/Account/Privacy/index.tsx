import { AppText } from '../../../components/atoms/AppText';
import { Row } from '../../../components/atoms/Flex';
import { IconTile } from '../../../components/atoms/IconTile';
import { SurfaceCard } from '../../../components/atoms/SurfaceCard';
import { ScrollScreen } from '../../../components/templates/ScrollScreen';
import type { ScreenProps } from '../../../navigation/types';
import { POLICY_SECTIONS } from './policySections';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  return (
    <ScrollScreen width="form" header={{ title: 'Privacy', onBack: navigation.goBack }}>
      {POLICY_SECTIONS.map(({ title, icon, paragraphs }) => (
        <SurfaceCard key={title}>
          <Row>
            <IconTile icon={icon} tone="accentLight" size={32} />
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
          </Row>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </SurfaceCard>
      ))}
    </ScrollScreen>
  );
}
