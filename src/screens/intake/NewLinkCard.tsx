import {zodResolver} from '@hookform/resolvers/zod';
import {Controller, useForm} from 'react-hook-form';
import {z} from 'zod';
import {
  DEFAULT_MAX_IMAGES,
  linkExpiries,
  maxImagesSchema,
  newLinkSchema,
} from '../../../rules/intake';
import {limits} from '../../../rules/limits';
import {editableSchemas} from '../../../rules/records';
import {isBlank, parseNumber} from '../../../rules/text';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Segments} from '../../components/Choices';
import {Stepper} from '../../components/Stepper';
import {TextField} from '../../components/TextField';
import {useTask} from '../../context/feedback';
import {useServices} from '../../context/services';
import type {Stored} from '../../types/records';

const formSchema = z.object({
  displayName: editableSchemas.profile.shape.displayName.refine(
    name => !isBlank(name),
    'Enter the name that clients know you by.',
  ),
  expiresInHours: newLinkSchema.shape.expiresInHours,
  maxImages: z.string().transform(parseNumber).pipe(maxImagesSchema),
});

type Props = {
  profile: Stored<'profile'>;
  onCreate: (
    choice: Omit<z.output<typeof formSchema>, 'displayName'>,
  ) => Promise<void>;
};

export function NewLinkCard({profile, onCreate}: Props) {
  const {records} = useServices();
  const {run, busy} = useTask('The link was not created');
  const needsName = isBlank(profile.displayName);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    values: {
      displayName: profile.displayName,
      expiresInHours: 72 as const,
      maxImages: String(DEFAULT_MAX_IMAGES),
    },
    resetOptions: {keepDirtyValues: true},
  });

  const create = handleSubmit(({displayName, ...choice}) =>
    run(async () => {
      if (needsName) {
        const fields = {displayName: displayName.trim()};
        await records.save({kind: 'profile', id: profile.id, fields});
      }
      await onCreate(choice);
    }),
  );

  return (
    <Card title="New link">
      {needsName && (
        <Controller
          control={control}
          name="displayName"
          render={({field, fieldState}) => (
            <TextField
              label="Display name"
              icon="badge"
              hint="This name is all that your client sees on the page."
              autoCapitalize="words"
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="expiresInHours"
        render={({field}) => (
          <Segments
            label="Expires after"
            options={linkExpiries}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="maxImages"
        render={({field, fieldState}) => (
          <Stepper
            label="Maximum images"
            range={limits.intakeImages}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Button
        title="Create link"
        icon="add-link"
        loading={busy}
        onPress={() => create()}
      />
    </Card>
  );
}
