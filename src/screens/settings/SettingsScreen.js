import { useState } from 'react';
import Segmented from '../../components/forms/Segmented';
import {
  AppText,
  Avatar,
  Card,
  ListRow,
  Row,
  RuledCard,
  SectionTitle,
  Stack,
} from '../../components/kit';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import { useSetting, useStores, useWorkspace } from '../../hooks/useStores';
import CurrencyRow from './CurrencyRow';
import DeleteAccountDialog from './DeleteAccountDialog';
import SignOutButton from './SignOutButton';

const THEME_OPTIONS = { system: 'System', light: 'Light', dark: 'Dark' };
const UNIT_OPTIONS = { sqft: 'Sq ft and miles', sqm: 'm² and km' };

const SettingsScreen = ({ navigation }) => {
  const { settings } = useStores();
  const { user } = useWorkspace();
  const [isDeleting, setIsDeleting] = useState(false);

  const header = (
    <PageHeader isSlim title="Settings">
      <Row gap={14}>
        <Avatar name={user.displayName} size={60} />
        <Stack grow>
          <AppText variant="figure" tone="white" numberOfLines={1}>
            {user.displayName}
          </AppText>
          <AppText tone="white" numberOfLines={1}>
            {user.email}
          </AppText>
        </Stack>
      </Row>
    </PageHeader>
  );

  return (
    <Page header={header}>
      <RuledCard gap={14}>
        <Stack gap={10}>
          <SectionTitle icon="theme-light-dark" title="Theme" />
          <Segmented
            label="Theme"
            options={THEME_OPTIONS}
            value={useSetting('theme')}
            onChange={theme => settings.change({ theme })}
          />
        </Stack>
        <Stack gap={10}>
          <SectionTitle icon="ruler-square" title="Units" />
          <Segmented
            label="Units"
            options={UNIT_OPTIONS}
            value={useSetting('units')}
            onChange={units => settings.change({ units })}
          />
        </Stack>
        <CurrencyRow />
      </RuledCard>
      <RuledCard gap={8}>
        <ListRow
          icon="shield-lock-outline"
          title="Privacy"
          detail="What is collected and who receives it"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="information-outline"
          title="About"
          detail="Disclaimer and data credits"
          onPress={() => navigation.navigate('About')}
        />
      </RuledCard>
      <SignOutButton />
      <Card>
        <ListRow
          icon="account-remove-outline"
          title="Delete account"
          detail="Removes every report and photo"
          tone="danger"
          onPress={() => setIsDeleting(true)}
        />
      </Card>
      {isDeleting && (
        <DeleteAccountDialog onClose={() => setIsDeleting(false)} />
      )}
    </Page>
  );
};

export default SettingsScreen;
