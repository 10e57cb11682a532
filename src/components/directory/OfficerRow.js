// An officer, with call and mail buttons. `onOpenSheet` receives the props of an OfficerSheet.
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../theme/tokens';
import { getOfficerTitleLabel } from '../../utils/submissionText';
import {
  ICON_BY_CONTACT_METHOD,
  listContactMethods,
  openContactApp,
} from '../contact/contactMethods';
import { Avatar, IconButton, ListItem, useEffectiveWidth } from '../ui';

// A narrower window leaves the buttons' actions to the sheet.
const MIN_WIDTH_FOR_BUTTONS = 350;

export const OfficerRow = ({ officer, canUpdate, onOpenSheet }) => {
  const { t } = useTranslation('directory');
  const hasButtons = useEffectiveWidth() >= MIN_WIDTH_FOR_BUTTONS;
  const openSheet = () => onOpenSheet({ officer });

  // After a failure, the sheet shows the value so that the user can copy it.
  const contactOfficer = method =>
    openContactApp(method, officer[method]).catch(() =>
      onOpenSheet({ officer, errorMessage: t(`contact.${method}.failed`) }),
    );

  return (
    <View style={styles.row}>
      <View style={styles.person}>
        <ListItem
          leading={<Avatar name={officer.personName} />}
          title={officer.personName}
          subtitle={getOfficerTitleLabel(t, officer.title)}
          hasChevron={!hasButtons}
          onPress={openSheet}
        />
      </View>
      {hasButtons && (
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
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  person: { flex: 1 },
  // The first button's own padding separates it from the name.
  buttons: { flexDirection: 'row', marginLeft: -spacing.md, paddingRight: spacing.xs },
});
