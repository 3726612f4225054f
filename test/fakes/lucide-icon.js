/** Replaces every Lucide icon with one host element. A real icon is a tree of more than ten. */
export default 'LucideIcon';
