import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {REGIONS, type Region} from '../../../core/regions';
import {defineMessages} from '../../../core/wording/defineMessages';
import {Button} from '../../components/Button';
import {ChoiceGroup} from '../../components/ChoiceGroup';
import {ModalSheet} from '../../components/ModalSheet';
import {regionChoiceText} from '../../wording/forecastWords';
import {inLanguage, nameOf} from '../../wording/placeNames';

const m = defineMessages({
  region: {id: 'weekend.region', defaultMessage: 'Region'},
});

type Props = {
  region: Region | undefined;
  onChoose: (code: string | undefined) => void;
};

export function RegionFilter({region, onChoose}: Props) {
  const intl = useIntl();
  const [open, setOpen] = useState(false);
  const [chosenTop, setChosenTop] = useState(0);
  const provinceOf = (each: Region) =>
    inLanguage(intl, each.province, each.provinceKo);

  function choose(code: string | undefined) {
    setOpen(false);
    setChosenTop(0);
    onChoose(code);
  }

  return (
    <View style={styles.filter}>
      <Button
        kind="secondary"
        icon="filter"
        label={regionChoiceText(intl, region)}
        testID="region-filter"
        onPress={() => setOpen(true)}
      />
      {open && (
        <ModalSheet
          title={intl.formatMessage(m.region)}
          scrollTo={chosenTop}
          onClose={() => setOpen(false)}>
          <Button
            kind={region ? 'muted' : 'primary'}
            label={regionChoiceText(intl)}
            onPress={() => choose(undefined)}
          />
          {[...new Set(REGIONS.map(provinceOf))].map(province => (
            <ChoiceGroup
              key={province}
              label={province}
              choices={REGIONS.filter(
                each => provinceOf(each) === province,
              ).map(each => ({value: each.code, label: nameOf(intl, each)}))}
              chosen={region?.code}
              onChoose={choose}
              onLayout={({nativeEvent: {layout}}) => {
                if (region && provinceOf(region) === province)
                  setChosenTop(layout.y);
              }}
            />
          ))}
        </ModalSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({filter: {alignItems: 'flex-start'}});
