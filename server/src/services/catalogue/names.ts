/** The same for one name however its case, spaces and apostrophes are typed. Accents count: pâte is not pâté. */
export function nameKey(name: string): string {
    return name.normalize().trim().toLowerCase().replace(/\s+/g, ' ').replace(/[‘’]/g, "'");
}
