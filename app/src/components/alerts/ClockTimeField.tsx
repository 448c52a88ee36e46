import { readClockTime, writeClockTime } from '@tfm/core/alerts/clock-time';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { textStyleOf } from '@/assets/text-styles';
import { RADIUS, TOUCH_TARGET, useTheme } from '@/assets/theme';
import { Tappable } from '@/components/common/Tappable';
import { ThemedText } from '@/components/common/ThemedText';

interface Props {
  label: string;
  /** `HH:MM` */
  value: string;
  onChange(value: string): void;
}

/** Takes a time however it is typed, and shows how it was read. The stored one stays until then. */
export const ClockTimeField = ({ label, value, onChange }: Props): ReactElement => {
  const { t } = useTranslation('alerts');
  const { colors } = useTheme();
  const [typed, setTyped] = useState<string | null>(null);
  const [readings, setReadings] = useState<string[] | null>(null);
  const unreadable = readings?.length === 0;

  const keep = (time: string): void => {
    setTyped(null);
    setReadings(null);
    onChange(time);
  };
  const finish = (): void => {
    if (typed === null) return;
    const times = readClockTime(typed);
    if (times.length === 1) keep(times[0]);
    else setReadings(times);
  };
  // Going back with the keyboard open does not blur the field.
  const leave = useEffectEvent(finish);
  useEffect(() => () => leave(), []);

  return (
    <View style={styles.field}>
      <ThemedText variant="caption">{label}</ThemedText>
      <TextInput
        aria-label={label}
        aria-invalid={unreadable}
        value={typed ?? writeClockTime(value)}
        onChangeText={setTyped}
        onBlur={finish}
        onSubmitEditing={finish}
        selectTextOnFocus
        autoCorrect={false}
        autoCapitalize="none"
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        maxFontSizeMultiplier={2}
        style={[
          styles.input,
          textStyleOf('body'),
          {
            color: colors.text,
            backgroundColor: colors.fill,
            borderColor: unreadable ? colors.error : colors.unknown,
          },
        ]}
      />
      {readings?.length === 2 && (
        <>
          <ThemedText role="alert" variant="caption">
            {t('quiet.which')}
          </ThemedText>
          <View style={styles.choices}>
            {readings.map((time) => (
              <Tappable
                key={time}
                onPress={() => keep(time)}
                style={[styles.choice, { borderColor: colors.accent }]}
              >
                <ThemedText bold color="accent">
                  {writeClockTime(time)}
                </ThemedText>
              </Tappable>
            ))}
          </View>
        </>
      )}
      {unreadable && (
        <ThemedText role="alert" variant="caption" color="error">
          {t('quiet.unreadable')}
        </ThemedText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 140, gap: 4 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  choice: { paddingHorizontal: 12, borderRadius: RADIUS.control, borderWidth: 1 },
  input: {
    width: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
