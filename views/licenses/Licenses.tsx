import {useState} from 'react';
import {BlockList} from '../../components/lists/BlockList';
import {createGroupBlocks} from '../../components/lists/blocks';
import {ListRow} from '../../components/lists/ListRow';
import {Screen} from '../../components/screen/Screen';
import licenses from './licenses.generated.json';
import {messages} from './messages';

export const Licenses = () => {
  const [expandedName, setExpandedName] = useState<string | null>(null);

  const rows = licenses.map(({name, license, text}) => {
    const isExpanded = name === expandedName;
    return {
      key: name,
      element:
        text === null ? (
          <ListRow title={name} lines={[license]} />
        ) : (
          <ListRow
            title={name}
            lines={[isExpanded ? text : license]}
            aria-expanded={isExpanded}
            trailing={isExpanded ? null : undefined}
            onPress={() => setExpandedName(isExpanded ? null : name)}
          />
        ),
    };
  });

  return (
    <Screen title={messages.title}>
      <BlockList blocks={createGroupBlocks(null, rows)} />
    </Screen>
  );
};
