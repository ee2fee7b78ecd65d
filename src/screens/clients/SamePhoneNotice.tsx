import {useNavigation, StackActions} from '@react-navigation/native';
import {clientName} from '../../../rules/labels';
import {Notice} from '../../components/States';
import {useSamePhone} from '../../context/records';

const MOST_SHOWN = 3;

/** Points to clients with the same number. It blocks nothing, since families share phones. */
export function SamePhoneNotice({
  phone,
  clientId,
}: {
  phone: string;
  clientId: string;
}) {
  const navigation = useNavigation();
  const others = useSamePhone(phone, clientId).data ?? [];
  return others.slice(0, MOST_SHOWN).map(other => (
    <Notice
      key={other.id}
      icon="people"
      message={`${clientName(other)} has this number too.`}
      action={{
        title: 'Open',
        label: `Open ${clientName(other)}`,
        onPress: () =>
          navigation.dispatch(
            StackActions.push('ClientDetail', {clientId: other.id}),
          ),
      }}
    />
  ));
}
