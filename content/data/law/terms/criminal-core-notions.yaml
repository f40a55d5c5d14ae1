- headword: élément matériel
  domain: criminal
  minLevel: 4
  plain: Partie visible d'une infraction, c'est-à-dire le geste accompli ou l'inaction que la loi punit.
  licence: Composante de l'infraction qui consiste dans le comportement extérieur incriminé, action ou omission, et le cas échéant dans son résultat.
  master: Manifestation extérieure de l'infraction, sans laquelle la pensée coupable reste impunie. Sa structure fonde les classifications entre infractions instantanées et continues, simples et d'habitude, qui commandent la prescription, la compétence et l'application de la loi dans le temps.
  contrasts: [élément moral, élément légal]
  related: [infraction]
- headword: élément moral
  domain: criminal
  minLevel: 4
  plain: État d'esprit qu'il faut prouver pour punir quelqu'un, volonté de mal faire ou imprudence.
  licence: Composante psychologique de l'infraction, faite d'une intention ou d'une faute non intentionnelle. Tout crime suppose l'intention ; tout délit aussi, sauf texte contraire.
  master: Faute requise pour constituer l'infraction, graduée de l'intention à l'imprudence simple. Le code entré en vigueur en 1994 a supprimé les délits purement matériels ; en matière de contravention, le constat du fait suffit en principe, sauf force majeure.
  articles: [pen 121-3]
  contrasts: [élément matériel, mobile]
  related: [dol général, faute d'imprudence, culpabilité]
- headword: assassinat
  domain: criminal
  minLevel: 3
  plain: Fait de tuer volontairement une personne après l'avoir décidé et préparé à l'avance.
  licence: Homicide volontaire commis avec préméditation ou guet-apens. Ce crime, jugé par la cour d'assises, fait encourir la réclusion criminelle à perpétuité.
  master: Meurtre que la préméditation ou le guet-apens rend passible de la perpétuité, au lieu de trente ans. Depuis 2004, le mandat criminel non suivi d'effet est incriminé à part, comblant la lacune révélée par l'arrêt Lacour de 1962.
  articles: [pen 221-3, pen 221-5-1]
  related: [meurtre, préméditation, guet-apens]
- headword: circonstance aggravante
  domain: criminal
  minLevel: 3
  plain: Détail qui rend une infraction plus sévèrement punie, comme l'usage d'une arme pendant un vol.
  licence: Fait prévu par la loi qui, s'ajoutant à l'infraction, élève la peine encourue. Il peut transformer un délit en crime.
  master: Donnée accessoire qui rehausse le maximum légal et tient à l'auteur, à la victime, aux moyens ou au mobile. La plupart sont propres à certaines infractions ; les mobiles racistes et sexistes ont reçu une portée générale en 2017.
  articles: [pen 132-71, pen 132-76, pen 132-77]
  contrasts: [circonstances atténuantes]
  related: [préméditation, bande organisée, récidive]
- headword: viol
  domain: criminal
  minLevel: 4
  isRestricted: true
  plain: Crime consistant à imposer un rapport sexuel à une personne qui n'y consent pas.
  licence: Crime constitué par une pénétration sexuelle ou un acte sexuel buccal non consenti. Violence, contrainte, menace et surprise excluent le consentement ; quinze ans de réclusion sont encourus.
  master: Crime de pénétration ou d'acte sexuel buccal imposé, sur la victime ou sur l'auteur, même entre époux. Depuis 2021, aucune contrainte n'est à prouver entre un majeur et un mineur de quinze ans lorsque l'écart d'âge atteint cinq ans.
  articles: [pen 222-23, pen 222-23-1]
  related: [agression sexuelle, crime, inceste]
- headword: fait justificatif
  domain: criminal
  minLevel: 5
  plain: Situation qui rend permis un acte normalement interdit, comme se défendre contre un agresseur.
  licence: Cause objective d'irresponsabilité qui ôte à l'acte son caractère illicite. En relèvent l'ordre de la loi, la légitime défense et l'état de nécessité.
  master: Circonstance neutralisant l'incrimination au nom d'un intérêt supérieur, sous condition de nécessité et de proportion. Opérant in rem, elle profite aussi aux complices, à la différence des causes de non-imputabilité, qui restent personnelles.
  articles: [pen 122-4, pen 122-5, pen 122-7]
  related: [irresponsabilité pénale, légitime défense, état de nécessité]
- headword: agression sexuelle
  domain: criminal
  minLevel: 4
  isRestricted: true
  plain: Fait d'imposer à quelqu'un un contact sur les parties intimes du corps, sans son accord.
  licence: Acte de nature sexuelle impliquant un contact physique non consenti. Au sens étroit, l'expression vise le délit, par opposition au crime de viol.
  master: Acte sexuel non consenti, catégorie englobant le viol et des délits passibles de cinq ans d'emprisonnement hors aggravation. La réforme de 2025 a inscrit le défaut de consentement dans la définition, auparavant bâtie sur la violence, la contrainte, la menace ou la surprise.
  articles: [pen 222-22, pen 222-27]
  related: [viol, atteinte sexuelle]
- headword: trouble mental
  domain: criminal
  minLevel: 4
  plain: Maladie de l'esprit qui peut empêcher de comprendre ses actes, et donc d'en être puni.
  licence: Affection psychique ou neuropsychique qui exclut la responsabilité pénale si elle abolit le discernement lors des faits, et atténue la peine si elle l'altère.
  master: Affection psychique valant cause de non-imputabilité lorsqu'elle abolit le discernement. Après l'affaire Sarah Halimi, une loi de 2022 a écarté l'irresponsabilité de celui qui s'intoxique pour passer à l'acte et créé des infractions d'intoxication volontaire.
  articles: [pen 122-1, pen 122-1-1]
  related: [irresponsabilité pénale, altération du discernement, imputabilité]
- headword: recel
  domain: criminal
  minLevel: 3
  plain: Fait de garder ou d'acheter un objet en sachant qu'il a été volé ou obtenu par fraude.
  licence: Délit de celui qui détient, cache ou transmet une chose, ou en profite, en connaissant son origine criminelle ou délictuelle.
  master: Infraction de conséquence, commise par détention ou par profit tiré du produit d'un crime ou d'un délit. Continue, elle ne se prescrit qu'à partir de sa cessation. La jurisprudence refuse de la retenir contre l'auteur de l'infraction d'origine.
  articles: [pen 321-1]
  related: [blanchiment, infraction continue]
- headword: individualisation des peines
  domain: criminal
  minLevel: 4
  plain: Règle qui demande au juge d'adapter la punition à chaque condamné et à son histoire.
  licence: Principe imposant d'ajuster la sanction aux circonstances des faits, à la personnalité de leur auteur et à sa situation matérielle, familiale et sociale.
  master: Exigence d'adaptation de la sanction au condamné, théorisée par Saleilles en 1898. Le Conseil constitutionnel la déduit depuis 2005 de l'article 8 de la Déclaration de 1789 ; elle s'oppose aux peines automatiques et commande la motivation.
  articles: [pen 132-1, ddhc 8]
  contrasts: [personnalité des peines]
  related: [peine, aménagement de peine]
- headword: rétroactivité in mitius
  domain: criminal
  minLevel: 5
  plain: Règle qui fait profiter une personne poursuivie d'une loi nouvelle moins sévère, votée après les faits.
  licence: Application de la loi pénale plus douce aux infractions commises avant son entrée en vigueur et non encore définitivement jugées.
  master: Effet rétroactif de la loi pénale plus clémente, doté d'une valeur constitutionnelle depuis la décision Sécurité et liberté de 1981. Il s'arrête à la chose jugée, mais la peine cesse d'être exécutée si le fait n'est plus incriminé.
  articles: [pen 112-1, pen 112-4]
  related: [nécessité des peines, dépénalisation]
- headword: interprétation stricte de la loi pénale
  domain: criminal
  minLevel: 5
  plain: Interdiction faite au juge d'étendre un texte qui punit à des cas qu'il ne prévoit pas.
  licence: Corollaire de la légalité criminelle qui défend au juge d'étendre une incrimination par analogie à des faits que le texte ne vise pas.
  master: Prohibition de l'analogie défavorable à la personne poursuivie, compatible avec la recherche du but du texte. Elle a conduit l'Assemblée plénière, en 2001, à refuser d'appliquer l'homicide involontaire à l'enfant à naître.
  articles: [pen 111-4]
  related: [poenalia sunt restringenda, incrimination]
- headword: corruption
  domain: criminal
  minLevel: 3
  plain: Fait d'acheter ou de vendre, contre de l'argent ou des cadeaux, la décision d'une personne dans ses fonctions.
  licence: Infraction consistant à monnayer l'accomplissement ou l'omission d'un acte relevant d'une fonction, publique ou privée. Celui qui paie et celui qui reçoit sont punissables.
  master: Trafic d'un acte de la fonction, réprimé par deux délits autonomes, actif et passif. L'offre ou la sollicitation suffit, et le pacte n'a plus à précéder l'acte. La loi Sapin II de 2016 a ajouté des obligations de prévention pour les grandes entreprises.
  articles: [pen 432-11, pen 433-1]
  related: [corruption active, corruption passive, trafic d'influence]
- headword: diffamation
  domain: criminal
  minLevel: 4
  plain: Fait d'accuser quelqu'un d'un acte précis qui salit son honneur ou sa réputation.
  licence: Imputation à une personne identifiable d'un fait précis blessant son honneur ou sa considération. Publique, elle est un délit ; non publique, une contravention.
  master: Allégation d'un fait déshonorant susceptible de preuve, visée par l'article 29 de la loi du 29 juillet 1881. L'intention est présumée, mais le prévenu peut établir la vérité ou sa bonne foi. La prescription est en principe de trois mois.
  contrasts: [injure]
  related: [infraction de presse, exception de vérité]
- headword: blanchiment
  domain: criminal
  minLevel: 4
  plain: Fait de donner une apparence honnête à de l'argent gagné grâce à une activité interdite.
  licence: Délit consistant à faciliter la justification mensongère de l'origine de fonds illicites, ou à concourir à leur placement, leur dissimulation ou leur conversion.
  master: Infraction de conséquence visant le recyclage du produit d'un crime ou d'un délit. Autonome, elle n'exige aucune condamnation pour les faits d'origine et peut être reprochée à leur auteur. Depuis 2013, un montage sans autre explication fait présumer l'origine illicite.
  articles: [pen 324-1, pen 324-1-1]
  related: [recel, confiscation]
- headword: harcèlement moral
  domain: criminal
  minLevel: 3
  plain: Paroles ou comportements blessants et répétés qui rendent la vie ou le travail de quelqu'un insupportable.
  licence: Agissements répétés ayant pour objet ou pour effet de dégrader les conditions de travail ou de vie d'une personne, au détriment de sa dignité ou de sa santé.
  master: Délit d'agissements dégradants répétés, créé en 2002 pour le travail, puis étendu au couple et à toute relation. Dans l'affaire France Télécom, la chambre criminelle a admis en 2025 qu'il puisse résulter d'une politique d'entreprise.
  articles: [pen 222-33-2, pen 222-33-2-2, trav L1152-1]
  related: [harcèlement scolaire, cyberharcèlement]
- headword: violences volontaires
  domain: criminal
  minLevel: 3
  plain: Coups ou gestes faits exprès, qui blessent une personne dans son corps ou la choquent fortement.
  licence: Atteintes intentionnelles à l'intégrité physique ou psychique d'autrui. Elles sont contravention, délit ou crime selon leur résultat et les circonstances aggravantes.
  master: Atteintes délibérées à l'intégrité d'autrui, qualifiées d'après le dommage survenu, même non voulu. Le délit est constitué au-delà de huit jours d'incapacité, ou en deçà avec une circonstance aggravante. Un choc émotif suffit, sans contact corporel.
  articles: [pen 222-11, pen 222-13, pen 222-14-3]
  related: [incapacité totale de travail, coups mortels, violence conjugale]
- headword: crime contre l'humanité
  domain: criminal
  minLevel: 3
  plain: Atrocité commise de façon organisée contre une population civile, comme la déportation ou l'extermination.
  licence: Acte inhumain s'inscrivant dans une attaque généralisée ou systématique contre des civils. Le droit français exige un plan concerté et exclut toute prescription.
  master: Infraction de masse visant une population civile, définie en 1945 par le statut du tribunal de Nuremberg. Déclarée imprescriptible en France en 1964, elle figure au code pénal depuis 1994. Ni la loi ni l'ordre d'un supérieur ne la justifient.
  articles: [pen 212-1, pen 213-4]
  related: [génocide, crime de guerre, Cour pénale internationale]
- headword: association de malfaiteurs
  domain: criminal
  minLevel: 4
  plain: Groupe formé pour préparer un mauvais coup grave, dont les membres sont punis même sans passer à l'acte.
  licence: Entente, concrétisée par des faits matériels et punie pour elle-même, visant à préparer un crime ou un délit passible d'au moins cinq ans d'emprisonnement.
  master: Infraction-obstacle saisissant une préparation collective avant tout commencement d'exécution. Elle n'exige pas l'organisation structurée propre à la bande organisée. La peine varie avec le projet et peut, depuis 2025, être criminelle en droit commun.
  articles: [pen 450-1]
  related: [infraction-obstacle, bande organisée, acte préparatoire]
- headword: emprisonnement
  domain: criminal
  minLevel: 3
  plain: Peine qui consiste à enfermer, pour une durée fixée par le juge, l'auteur d'un délit.
  licence: Peine privative de liberté propre à la matière correctionnelle. Son échelle légale va de deux mois à dix ans, hors récidive.
  master: Privation de liberté correctionnelle, qui ne peut être prononcée sans sursis qu'en dernier recours et par décision motivée. La réforme de 2019 a prohibé les peines fermes d'un mois au plus et favorisé l'aménagement jusqu'à un an.
  articles: [pen 131-4, pen 132-19]
  contrasts: [réclusion criminelle]
  related: [peine, sursis]
- headword: secret professionnel
  domain: criminal
  minLevel: 3
  plain: Devoir, pour un médecin ou un avocat par exemple, de taire ce qu'il apprend dans son métier.
  licence: Interdiction, pénalement sanctionnée, de révéler les informations confidentielles dont on est dépositaire en raison de son état, de son métier ou d'une mission.
  master: Devoir de silence des confidents nécessaires, couvrant ce qui a été confié, vu ou compris. Il protège la confiance dans une fonction autant que l'intimité. La loi en impose ou en permet parfois la levée, notamment pour signaler des sévices sur mineur.
  articles: [pen 226-13, pen 226-14]
  related: [secret médical, avocat]
- headword: travail d'intérêt général
  acronym: TIG
  domain: criminal
  minLevel: 3
  plain: Peine qui consiste à rendre gratuitement des services à la collectivité au lieu d'aller en prison.
  licence: Peine consistant en une activité non rémunérée au profit d'une personne publique ou d'un organisme habilité. Elle requiert l'accord du condamné.
  master: Peine d'activité gratuite créée en 1983, allant de vingt à quatre cents heures pour un délit. Elle remplace l'emprisonnement ou assortit un sursis probatoire. L'accord du condamné est exigé en raison de la prohibition du travail forcé.
  articles: [pen 131-8]
  related: [peine alternative, sursis probatoire]
- headword: irresponsabilité pénale
  domain: criminal
  minLevel: 4
  plain: Situation d'une personne qui a commis un acte interdit mais que la loi ne permet pas de condamner.
  licence: Exclusion de toute condamnation de l'auteur des faits, en raison d'une cause subjective, comme la contrainte, ou objective, comme la légitime défense.
  master: Effet commun des causes de non-imputabilité et des faits justificatifs, que le code réunit dans un même chapitre. Les premières restent personnelles et peuvent laisser subsister la dette de réparation ; les seconds rendent l'acte licite pour tous les participants.
  articles: [pen 122-1, pen 122-2, pen 122-5]
  related: [fait justificatif, trouble mental, contrainte]
- headword: libération conditionnelle
  domain: criminal
  minLevel: 4
  plain: Sortie de prison avant la fin de la peine, accordée à un condamné qui fait des efforts et reste surveillé.
  licence: Aménagement permettant la sortie anticipée, avec délai d'épreuve, d'un condamné qui manifeste des efforts sérieux de réadaptation. Il est en principe accessible à mi-peine.
  master: Élargissement anticipé et révocable d'un condamné, institué en 1885. Longtemps confié pour les longues peines au garde des Sceaux, il a été juridictionnalisé par la loi du 15 juin 2000. La période de sûreté y fait obstacle.
  articles: [cpp 729]
  related: [aménagement de peine, libération sous contrainte, période de sûreté]
- headword: faux
  domain: criminal
  minLevel: 4
  plain: Fait de fabriquer ou de truquer un document servant de preuve, par exemple en imitant une signature.
  licence: Falsification intentionnelle, susceptible de nuire, d'un écrit ou d'un autre support ayant une portée probatoire. Son utilisation constitue un délit distinct.
  master: Altération frauduleuse de la vérité dans un document probatoire, matérielle si elle touche le support, intellectuelle si elle touche les énonciations. Un préjudice éventuel suffit. L'infraction, instantanée, est aggravée pour les documents administratifs et les écritures publiques.
  articles: [pen 441-1]
  related: [usage de faux, faux en écriture publique]
- headword: mise en danger d'autrui
  domain: criminal
  minLevel: 4
  plain: Fait de faire courir un risque très grave à quelqu'un en ignorant exprès une règle de sécurité.
  licence: Délit consistant à exposer directement une personne à un risque immédiat de mort ou d'infirmité, en transgressant délibérément une règle particulière de sécurité.
  master: Délit de risque, puni en l'absence de tout dommage depuis 1994. Il suppose une obligation précise d'origine légale ou réglementaire, sa violation manifestement délibérée et une exposition directe à la mort, à une mutilation ou à une infirmité permanente.
  articles: [pen 223-1]
  related: [faute délibérée, dol éventuel]
