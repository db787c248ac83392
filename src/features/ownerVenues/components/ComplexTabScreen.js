import { Fragment, useState } from 'react';
import { QueryState, Screen, TabHeader } from '../../../components';
import { useSelectedComplex } from '../useComplexes';
import { ComplexChooser } from './ComplexChooser';
import { SetupPrompt } from './SetupPrompt';

/**
 * An owner's tab. `children` is `complex => element`, and is remounted when another complex is
 * chosen. `actions` is the header's element, or `complex => element` if it needs a complex.
 */
export function ComplexTabScreen({ title, actions, children }) {
  const { query, complexes, complex } = useSelectedComplex();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <Screen>
      <TabHeader
        title={title}
        eyebrow={complex?.name ?? 'Your complex'}
        onEyebrowPress={complex && (() => setIsChoosing(true))}
      >
        {typeof actions === 'function' ? complex && actions(complex) : actions}
      </TabHeader>
      <QueryState query={query}>
        {() =>
          complex ? (
            <Fragment key={complex.id}>{children(complex)}</Fragment>
          ) : (
            <SetupPrompt />
          )
        }
      </QueryState>
      <ComplexChooser
        complexes={complexes}
        selectedId={complex?.id}
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
      />
    </Screen>
  );
}
