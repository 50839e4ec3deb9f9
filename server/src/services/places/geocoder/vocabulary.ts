/** The words of French addresses, as `foldPlaceText` leaves them. */
const words = (list: string): ReadonlySet<string> => new Set(list.trim().split(/\s+/));

export const ARTICLES = words('le la les l');

/** They join the parts of a name, and people drop them or mix them up. */
export const LINKS = new Set([...ARTICLES, ...words('de du des d en sur sous et a au aux lez pres ss s')]);

export const SAINTS = words('saint sainte saints saintes');

/** What follows one of these is the name of a street or a building, even if a town bears it too. */
export const STREET_TYPES = words(`
    rue r ruelle avenue av ave avenu avenus avn boulevard bd bld blvd boul bvd route rte chemin ch che chem allee allees
    all impasse imp place pl cours crs quai square sq passage voie sentier sente venelle traverse faubourg fbg fg
    promenade esplanade parvis chaussee montee rocade rondpoint mail cour clos cite villa residence res lotissement lotiss
    hameau lieudit domaine immeuble street road strasse`);

/** The letter after one of these is no linking word: "bâtiment A". */
export const BUILDINGS = words('bat batiment escalier entree');

/** The number after one of these is no postcode. */
export const POST_BOXES = words('bp cs tsa');

/** "Cestas, près de Bordeaux" is not in Bordeaux. */
export const NEARNESS = words('pres proche cote vers autour environs banlieue near');

/** They may stand beside a town's name and say nothing about which town it is. */
export const FILLERS = new Set([
    ...BUILDINGS,
    ...POST_BOXES,
    ...NEARNESS,
    ...words(`
    cedex cdx france fr fra metropolitaine bis ter quater er ere eme ieme em nd nde arrondissement arr arrt ardt
    ii iii iv vi vii viii ix xi xii xiii xiv xv xvi xvii xviii xix xx appartement appt apt app etage no numero
    adresse cp code postal departement dept dpt ville commune centre quartier metropole sud est ouest
    je suis habite vis moi chez dans`),
]);

/** As harmless beside a town's name, but a district's name may begin with one. */
export const LANDMARKS = words('gare aeroport mairie');

/** Links that lead from a street to its town: "avenue de Bordeaux à Carbon-Blanc". */
export const LOCATIVES = words('a au aux');

/** In a street's name these call for one more word: titles, adjectives and given names. */
export const STREET_NAME_OPENERS = new Set([
    ...SAINTS,
    ...words(`
    general gal gen marechal mal president pdt docteur dr professeur pr colonel commandant cdt capitaine lieutenant amiral
    sergent abbe cardinal chanoine pere frere freres soeur monseigneur roi reine duc comte maitre doyen recteur notre faubourg
    grand grande grands grandes petit petite petits petites vieux vieille vieilles vieil haut hauts bas beau
    bel belle bon bons bonne ancien ancienne anciens nouveau nouvelle deux trois quatre cinq sept
    adolphe adrien aime alain albert alexandre alexis alfred alphonse ambroise amedee anatole andre anne antoine aristide
    armand arthur auguste augustin baptiste benjamin benoit bernard bertrand blaise camille charles christophe claude
    clement daniel denis edgar edith edmond edouard elie elisee emile emmanuel ernest etienne eugene felix ferdinand
    fernand francis francois francoise franklin frederic gabriel gaston george georges gerard germaine gilbert guillaume
    gustave guy hector helene henri henry honore hubert irene jacques james jean jeanne john joseph jules julien
    laurent leo leon leonard louis louise luc lucie lucien marc marcel marguerite marie marius martin maryse maurice max
    michel nelson nicolas olivier pablo paul philippe pierre raoul raymond remi rene richard robert roger roland romain
    rosa salvador serge simon simone theodore theophile thomas victor vincent xavier yves yvon`),
]);

/** Nouns and adjectives that often end a street's name, and that some town bears as well. */
export const STREET_NAME_ENDINGS = words(`
    blanc blanche blanches blancs rouge rouges vert verte vertes verts noir noire neuf neuve bleu long bois vigne vignes
    fontaine fontaines moulin moulins pont port parc chateau eglise chapelle croix champ champs pin pins chene chenes
    lac mont val soleil etoile jardin jardins bourg tour roche pierre mars mai juin juillet aout nord sud est ouest`);
