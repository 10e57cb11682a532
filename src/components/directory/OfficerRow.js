// An officer, with call and mail buttons. `onOpenSheet` receives the props of an OfficerSheet.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../theme/tokens';
import { getOfficerTitleLabel } from '../../utils/submissionText';
import {
  ICON_BY_CONTACT_METHOD,
  listContactMethods,
  openContactApp,
} from '../contact/contactMethods';
import { Avatar, IconButton, ListItem } from '../ui';

// With less room than this for the avatar and name, the buttons wrap to their own line.
const MIN_PERSON_WIDTH = 190;

export const OfficerRow = ({ officer, canUpdate, onOpenSheet }) => {
  const { t } = useTranslation('directory');
  const { fontScale } = useWindowDimensions();
  const openSheet = () => onOpenSheet({ officer });

  // After a failure, the sheet shows the value so that the user can copy it.
  const contactOfficer = method =>
    openContactApp(method, officer[method]).catch(() =>
      onOpenSheet({ officer, errorMessage: t(`contact.${method}.failed`) }),
    );

  return (
    <View style={styles.row}>
      <View style={[styles.person, { flexBasis: MIN_PERSON_WIDTH * fontScale }]}>
        <ListItem
          leading={<Avatar name={officer.personName} />}
          title={officer.personName}
          subtitle={getOfficerTitleLabel(t, officer.title)}
          hasChevron={false}
          onPress={openSheet}
        />
      </View>
      <View style={styles.buttons}>
        {listContactMethods(officer).map(method => (
          <IconButton
            key={method}
            icon={ICON_BY_CONTACT_METHOD[method]}
            color="link"
            label={t(`contact.${method}.action`, { recipient: officer.personName })}
            onPress={() => contactOfficer(method)}
          />
        ))}
        {canUpdate && (
          <IconButton
            icon="more-vertical"
            label={t('officers.replaceOrRemove', { name: officer.personName })}
            onPress={openSheet}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  person: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexDirection: 'row', paddingRight: spacing.xs },
});
