import { useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useRemove } from '@/state/save';
import { common } from '@/text/common';
import { entryText } from '@/text/entry';
import { logText } from '@/text/log';
import { Button } from '@/ui/Button';
import { Labelled } from '@/ui/Card';
import { Choice } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Notice } from '@/ui/Notice';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { Inline } from '@/ui/Stack';
import { ErrorText } from '@/ui/Text';
import { space, themed } from '@/ui/theme';
import { WhenPicker } from '@/ui/WhenPicker';
import { FoodTicks } from './FoodTicks';
import { Symptoms } from './Symptoms';
import { TypePicker } from './TypePicker';
import { useEventForm, type EventRequest } from './useEventForm';

const STRESS = [0, 1, 2, 3, 4].map((value) => ({
  value,
  label: entryText.stressLevel(value),
  spokenLabel: logText.stressName(value),
}));

const INTENSITIES = [1, 2, 3].map((value) => ({
  value,
  label: entryText.gasIntensity(value),
  spokenLabel: logText.intensityName(value),
}));

/** More than a phone on its side has. */
const ROOMY_HEIGHT = 480;

interface Props {
  request: EventRequest;
  onClose: () => void;
}

export function EventSheet({ request, onClose }: Props) {
  const form = useEventForm(request);
  const remove = useRemove();
  const styles = useStyles();
  const hasRoom = useWindowDimensions().height >= ROOMY_HEIGHT;
  const sheet = useRef<SheetHandle>(null);
  const { event, change } = form;
  const closeAfter = async (done: Promise<boolean>) => (await done) && sheet.current?.close();

  const { assumed, untimed, kind, bristol } = request.event ?? {};
  const unknowns = [
    assumed && logText.assumed,
    kind === 'bowel' && !bristol && logText.untyped,
    untimed && logText.untimed,
  ]
    .filter(Boolean)
    .join(' ');

  const answer =
    event.kind !== 'gas' ? (
      <TypePicker
        value={event.bristol}
        hint={event.kind === 'blood' ? logText.bloodAlone : logText.typeHint}
        missing={hasRoom && form.lacksType}
        onChange={(bristol) => change({ bristol })}
      />
    ) : (
      <Labelled label={logText.intensity}>
        <Choice
          label={logText.intensity}
          options={INTENSITIES}
          value={event.gasIntensity}
          onChange={(gasIntensity) => change({ gasIntensity })}
          fill
        />
      </Labelled>
    );

  // The one answer that is needed sits beside Save, under the thumb. Without room for that, it comes first.
  const footer = (
    <>
      {hasRoom ? (
        <View style={styles.answer}>{answer}</View>
      ) : (
        form.lacksType && <ErrorText>{logText.noType}</ErrorText>
      )}
      <Inline>
        {request.event && (
          <Button
            large
            kind="danger"
            label={common.delete}
            onPress={() => closeAfter(remove([event.id], logText.deleted))}
          />
        )}
        <Button large label={common.save} onPress={() => closeAfter(form.save())} style={{ flex: 1 }} />
      </Inline>
    </>
  );

  return (
    <Sheet
      ref={sheet}
      title={(request.event ? logText.editTitle : logText.title)[event.kind]}
      footer={footer}
      unsaved={form.hasTypedText}
      onClose={onClose}
    >
      {unknowns ? <Notice text={unknowns} /> : null}
      {!hasRoom && answer}
      <WhenPicker value={form.when} now={form.now} onChange={form.setWhen} />
      <FoodTicks {...form.foods} />
      <Labelled label={entryText.stress}>
        <Choice
          label={entryText.stress}
          options={STRESS}
          value={event.stress}
          onChange={(stress) => change({ stress })}
          onClear={() => change({ stress: null })}
          fill
        />
      </Labelled>
      <Symptoms form={form} />
      <Field
        label={logText.note}
        placeholder={logText.notePlaceholder}
        value={event.note}
        onChangeText={(note) => change({ note })}
        error={form.noteTooLong ? logText.longNote(event.note.length) : null}
        multiline
        numberOfLines={event.note.length > 30 || event.note.includes('\n') ? 3 : 1}
        style={{ minHeight: 44 }}
      />
    </Sheet>
  );
}

const useStyles = themed((colors) => ({
  answer: { paddingTop: space.s, borderTopWidth: 1, borderTopColor: colors.rule },
}));
