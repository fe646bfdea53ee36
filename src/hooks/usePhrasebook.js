import { useDeferredValue, useMemo, useState } from 'react';
import { createSearchIndex, searchEntries } from '../atc/phrasebook/search';
import { createSections, FREE_SECTION_ID } from '../atc/phrasebook/sections';
import { useAccess } from '../context/AccessContext';

const lockSection = section =>
  section.id === FREE_SECTION_ID
    ? section
    : { ...section, entries: [], isLocked: true };

/** `section` is undefined during a search, which covers the unlocked sections. */
export const usePhrasebook = () => {
  const { hasAccess } = useAccess();
  const [sectionId, setSectionId] = useState(FREE_SECTION_ID);
  const [query, setQuery] = useState('');
  const appliedQuery = useDeferredValue(query.trim());

  const sections = useMemo(
    () => (hasAccess ? createSections() : createSections().map(lockSection)),
    [hasAccess],
  );
  const searchIndex = useMemo(
    () => createSearchIndex(sections.flatMap(({ entries }) => entries)),
    [sections],
  );
  const results = useMemo(
    () => searchEntries(searchIndex, appliedQuery),
    [searchIndex, appliedQuery],
  );

  const selectSection = id => {
    setSectionId(id);
    setQuery('');
  };

  const section = appliedQuery
    ? undefined
    : sections.find(({ id }) => id === sectionId);
  return {
    hasAccess,
    sections,
    section,
    entries: section?.entries ?? results,
    query,
    appliedQuery,
    setQuery,
    selectSection,
  };
};
