import type { ReactElement } from 'react';
import type { DraftEditor } from '../../hooks/useDraftEditor';
import { LocationPicker } from './LocationPicker';

export function LocationField({ editor: { draft, values, change } }: { editor: DraftEditor }): ReactElement {
  return (
    <LocationPicker
      choice={values.location}
      name={values.title}
      recordId={draft.recordId}
      onChange={(location) => change({ location })}
    />
  );
}
