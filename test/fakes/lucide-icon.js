/** Replaces every Lucide icon with one host element. A real icon is a tree of 15 or more. */
export default 'LucideIcon';
