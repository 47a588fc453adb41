import {scenarios} from '../scenarios/scenarios';

for (const [name, {title}] of Object.entries(scenarios)) {
  const link = Object.assign(document.createElement('a'), {
    href: `phone.html?scenario=${name}`,
    target: 'phone',
    textContent: title,
  });
  const item = document.createElement('li');
  item.append(link);
  document.getElementById('scenarios')?.append(item);
}
