import Cake from 'lucide-react-native/icons/cake';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { getErrorMessage } from '../api/client';
import Banner from '../components/Banner';
import Button from '../components/Button';
import PageTitle from '../components/PageTitle';
import Screen from '../components/Screen';
import SelectField from '../components/SelectField';
import CountrySheet from '../components/signIn/CountrySheet';
import WizardHeader from '../components/WizardHeader';
import { useServices } from '../context/ServicesContext';
import { useCheckAge } from '../hooks/useSignIn';
import { getSignUpRoute, SIGN_UP_STEP_COUNT } from '../navigation/signUpRoute';
import { getCountryName } from '../utils/countries';
import { formatDate, formatIsoDate } from '../utils/format';
import { playWarningHaptic } from '../utils/haptics';
import { getRegionCode } from '../utils/locale';

const PICKER_START_DATE = new Date(2000, 0, 1);
const EARLIEST_BIRTH_DATE = new Date(1900, 0, 1);

/** The first step of sign-up, or the third when `route.params` already holds a `signUpToken`. */
export default function AgeCheckScreen({ navigation, route }) {
  const { DateTimePicker } = useServices();
  const [birthDate, setBirthDate] = useState(null);
  const [country, setCountry] = useState(getRegionCode);
  const [openPicker, setOpenPicker] = useState(null);
  const checkAge = useCheckAge();
  const countryName = getCountryName(country);
  const isVerified = Boolean(route.params?.signUpToken);

  function applySelection(setValue, value) {
    setValue(value);
    setOpenPicker(null);
    checkAge.reset();
  }

  function submitAge() {
    const age = { birthDate: formatIsoDate(birthDate), country };
    const nextRoute = isVerified ? getSignUpRoute({ ...route.params, age }) : ['Email', { age }];
    checkAge.mutate(age, {
      onSuccess: () => navigation.navigate(...nextRoute),
      onError: playWarningHaptic,
    });
  }

  let disabledReason;
  if (!birthDate) disabledReason = 'Choose your date of birth to continue.';
  else if (!countryName) disabledReason = 'Choose your country to continue.';

  return (
    <Screen
      header={<WizardHeader step={isVerified ? 3 : 1} stepCount={SIGN_UP_STEP_COUNT} />}
      footer={
        <>
          {checkAge.isError && <Banner tone="danger" message={getErrorMessage(checkAge.error)} />}
          <Button
            label="Continue"
            disabledReason={disabledReason}
            loading={checkAge.isPending}
            onPress={submitAge}
          />
        </>
      }
    >
      <PageTitle
        title="When were you born?"
        subtitle="Hopline is for adults of legal drinking age. Nobody else sees this."
      />
      <SelectField
        label="Date of birth"
        icon={Cake}
        placeholder="Choose a date"
        value={birthDate && formatDate(birthDate)}
        onPress={() => setOpenPicker('birthDate')}
      />
      <SelectField
        label="Country"
        icon={Globe}
        placeholder="Choose a country"
        value={countryName}
        onPress={() => setOpenPicker('country')}
      />
      {openPicker === 'birthDate' && (
        <DateTimePicker
          mode="date"
          title="Date of birth"
          value={birthDate ?? PICKER_START_DATE}
          minimumDate={EARLIEST_BIRTH_DATE}
          maximumDate={new Date()}
          onConfirm={(date) => applySelection(setBirthDate, date)}
          onCancel={() => setOpenPicker(null)}
        />
      )}
      <CountrySheet
        visible={openPicker === 'country'}
        selectedCode={country}
        onSelect={(code) => applySelection(setCountry, code)}
        onClose={() => setOpenPicker(null)}
      />
    </Screen>
  );
}
