/** Replaces every Tabler icon with one host element. A real icon renders about 12. */
export default 'Icon';
