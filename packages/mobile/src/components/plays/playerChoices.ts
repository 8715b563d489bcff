import type { Player } from '@campana/rules';
import type { Words } from '../../i18n/words';
import type { Choice } from '../common';

/** The last name, with a suffix such as "(h)" or "Jr." kept on it. */
const surnameOf = (name: string): string => /\S+(?: \(.*\)| [JS]r\.?| I{2,3})?$/i.exec(name)?.[0] ?? name;

/** Short enough for a tile. Polo teams are often families, so those who share a surname go by the rest of their name. */
export function shortName({ id, name }: Player, teammates: readonly Player[]): string {
    const surname = surnameOf(name);
    const isShared = teammates.some((other) => other.id !== id && surnameOf(other.name) === surname);
    return isShared ? name.slice(0, -surname.length).trim() || name : surname;
}

export const playerChoices = (players: readonly Player[], { t }: Words): Choice<string>[] =>
    players.map((player) => {
        const label = String(player.position ?? t('polo.substitute'));
        return { value: player.id, label, caption: shortName(player, players), spoken: `${label} ${player.name}` };
    });
