import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { TypeFormScreen } from '../src/components/countdown/TypeFormScreen';
import { useCountdownTypes } from '../src/hooks/useCountdownTypes';

export default function CountdownTypeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const types = useCountdownTypes();
  // Read once, so that the form keeps its content while it closes after Delete.
  const [editedType] = useState(() => types.find((type) => type.id === id && !type.builtIn));
  return <TypeFormScreen editedType={editedType} />;
}
