import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { List, Row } from '@/ui/List';
import { EmptyState } from '@/ui/States';
import { LeaveAll } from './LeaveAll';
import { RulesAndContact } from './Rules';

/** What is left to someone whom the operator has banned: to ask why, to stop paying, and to be erased. */
export function Banned() {
  return (
    <>
      <EmptyState
        icon={Ban}
        title={t`You have been banned from groups`}
        text={t`The operator found that the group rules were broken, and erased your posts and counts. If that is a mistake, write to them. Your diary is not affected.`}
      />
      <RulesAndContact withContact />
      <List>
        <Row
          icon={CreditCard}
          title={t`Subscription`}
          detail={t`It goes on until you cancel it`}
          onPress={() => router.navigate('/settings/subscription')}
        />
      </List>
      <LeaveAll />
    </>
  );
}
