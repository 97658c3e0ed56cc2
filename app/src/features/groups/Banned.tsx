import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { groups } from '@/text/groups';
import { List, Row } from '@/ui/List';
import { EmptyState } from '@/ui/States';
import { LeaveAll } from './LeaveAll';
import { RulesAndContact } from './Rules';

const text = groups.banned;

/** What is left to someone whom the operator has banned: to ask why, to stop paying, and to be erased. */
export function Banned() {
  return (
    <>
      <EmptyState icon={Ban} title={text.title} text={text.text} />
      <RulesAndContact withContact />
      <List>
        <Row icon={CreditCard} {...text.subscription} onPress={() => router.navigate('/settings/subscription')} />
      </List>
      <LeaveAll />
    </>
  );
}
