export function hasTitle(profile, title) {
  return profile.titles.some(ownedTitle => ownedTitle.id === title.id);
}
