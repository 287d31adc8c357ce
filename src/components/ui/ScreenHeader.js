import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A tab's large title, or a pushed screen's title with its back button. */
export function ScreenHeader({ title, eyebrow, isTab = false, trailing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs">
      {!isTab && (
        <IconButton
          icon="arrow-left"
          size={22}
          label={t('common.back')}
          onPress={navigation.goBack}
          style={{ marginLeft: -spacing.md }}
        />
      )}
      <Column isFlexible>
        {Boolean(eyebrow) && <Text variant="label">{eyebrow}</Text>}
        {Boolean(title) && (
          <Text variant={isTab ? 'title' : 'heading'} role="heading">
            {title}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}
