import type { ReactElement } from 'react';
import AccountSection from '../../components/auth/AccountSection';
import UpgradeSection from '../../components/billing/UpgradeSection';
import BrowserSection from '../../components/browser/BrowserSection';
import Header from '../../components/common/Header';
import Page from '../../components/common/Page';
import SocialSection from '../../components/feed/SocialSection';
import LockSection from '../../components/lock/LockSection';
import SupportSection from '../../components/messages/SupportSection';
import AboutSection from '../../components/settings/AboutSection';
import QuoteSection from '../../components/settings/QuoteSection';
import NoteConflictNotice from '../../components/sync/NoteConflictNotice';

export default function SettingsScreen(): ReactElement {
  return (
    <Page header={<Header large title="Settings" />}>
      <NoteConflictNotice />
      <AccountSection />
      <UpgradeSection />
      <QuoteSection />
      <LockSection />
      <SocialSection />
      <BrowserSection />
      <SupportSection />
      <AboutSection />
    </Page>
  );
}
