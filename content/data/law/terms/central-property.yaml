- headword: propriété
  domain: property
  minLevel: 1
  plain: Droit d'avoir une chose bien à soi, de s'en servir, de la prêter ou de la vendre.
  licence: Droit réel le plus complet, qui permet d'user d'une chose, d'en percevoir les fruits et d'en disposer, dans les limites de la loi.
  master: Maîtrise absolue, exclusive et perpétuelle d'un bien, qui ne se perd pas par le non-usage. Garantie par la Déclaration de 1789 et par le premier protocole à la Convention européenne, elle supporte des limites d'intérêt général proportionnées ; sa privation exige une juste et préalable indemnité.
  articles: [civ 544, ddhc 17]
  variants: [droit de propriété]
  contrasts: [possession, usufruit]
  related: [droit réel, expropriation]
- headword: patrimoine
  domain: property
  minLevel: 3
  plain: Tout ce qu'une personne possède et tout ce qu'elle doit, considéré comme un seul ensemble.
  licence: Ensemble des biens et des dettes d'une personne, présents et à venir, formant une universalité où l'actif répond du passif.
  master: Universalité de droit qu'Aubry et Rau ont pensée comme l'émanation de la personnalité, chacun en ayant un et un seul. Cette unité recule devant l'idée d'affectation, avec la fiducie et, depuis 2022, la séparation de plein droit des biens professionnels de l'entrepreneur individuel.
  articles: [civ 2284]
  related: [personnalité juridique, succession]
- headword: meuble
  domain: property
  minLevel: 3
  plain: Pour les juristes, tout bien que l'on peut déplacer, comme un vélo, un livre ou une voiture.
  licence: Bien qui peut être déplacé, ou que la loi range dans la même catégorie, comme les créances et les parts sociales.
  master: Catégorie résiduelle de la summa divisio des biens, par nature, par détermination de la loi ou, selon la jurisprudence, par anticipation. Jadis tenue pour vile, elle accueille les richesses incorporelles ; pour les choses corporelles, la possession de bonne foi y vaut titre.
  articles: [civ 527, civ 528]
  variants: [bien meuble]
  contrasts: [immeuble]
  related: [possession]
- headword: immeuble
  domain: property
  minLevel: 3
  plain: Pour les juristes, tout bien fixé au sol, comme une maison ou un arbre, et le terrain lui-même.
  licence: Bien caractérisé par sa fixité, tel le sol et ce qui s'y incorpore, ou que la loi soumet au même régime.
  master: Bien qualifié tel par sa nature, par l'objet auquel il s'applique ou par destination, lorsque le propriétaire affecte un meuble à l'exploitation du fonds ou l'y attache à perpétuelle demeure. La qualification commande publicité foncière, hypothèque et compétence du juge du lieu de situation.
  articles: [civ 517, civ 518]
  variants: [bien immeuble]
  related: [hypothèque, servitude]
- headword: possession
  domain: property
  minLevel: 4
  plain: Fait d'avoir une chose entre les mains et d'agir comme si elle était à soi, que ce soit vrai ou non.
  licence: Maîtrise de fait exercée sur une chose avec l'intention de se comporter en titulaire du droit. Elle réunit le corpus et l'animus.
  master: Pouvoir de fait distinct de la détention précaire, qui reconnaît le droit d'autrui. Continue, paisible, publique et non équivoque, elle fait présumer la propriété et permet de l'acquérir, instantanément pour l'acquéreur de bonne foi d'un meuble corporel, par prescription pour un immeuble.
  articles: [civ 2255, civ 2276]
  related: [prescription acquisitive]
- headword: usufruit
  domain: property
  minLevel: 4
  plain: Droit d'utiliser le bien d'un autre et d'en toucher les revenus, souvent jusqu'à sa propre mort, sans pouvoir le vendre.
  licence: Droit réel temporaire de se servir de la chose d'autrui et d'en percevoir les revenus, à charge d'en conserver la substance.
  master: Démembrement qui confère l'usus et le fructus, l'abusus restant au nu-propriétaire. Au plus viager, limité à trente ans pour une personne morale, il devient sur les choses consomptibles un quasi-usufruit, qui permet d'en disposer contre une dette de restitution.
  articles: [civ 578, civ 617]
  contrasts: [servitude]
  related: [droit réel]
- headword: servitude
  domain: property
  minLevel: 4
  plain: Contrainte qui pèse sur un terrain au profit du terrain voisin, comme l'obligation de laisser un passage.
  licence: Charge qui grève un fonds, dit servant, pour l'utilité d'un fonds appartenant à un autre propriétaire, dit dominant.
  master: Droit réel accessoire au fonds, transmis avec lui et en principe perpétuel, qui ne peut imposer à titre principal une prestation personnelle. Seules celles qui sont continues et apparentes s'acquièrent par prescription ; trente ans de non-usage éteignent celles qu'établit le fait de l'homme.
  articles: [civ 637, civ 690]
  related: [droit réel, immeuble]
- headword: indivision
  domain: property
  minLevel: 4
  plain: Situation où un même bien appartient à plusieurs personnes à la fois, par exemple à des héritiers.
  licence: Concours de plusieurs droits de même nature sur un même bien, chacun détenant une quote-part sans portion matérielle distincte. Chacun peut en principe provoquer le partage.
  master: Propriété plurale sans personnalité morale, conçue comme précaire puis organisée en 1976 et 2006. Chacun accomplit seul les actes conservatoires ; l'administration requiert deux tiers des droits, la disposition en principe l'unanimité. Le partage qui y met fin a un effet déclaratif.
  articles: [civ 815, civ 815-3]
  related: [succession, propriété]
- headword: hypothèque
  domain: property
  minLevel: 4
  plain: Garantie qui permet à un prêteur de faire vendre la maison de l'emprunteur s'il n'est pas remboursé.
  licence: Sûreté réelle qui affecte un immeuble au paiement d'une dette, sans déposséder son propriétaire. Elle confère un droit de préférence et un droit de suite.
  master: Droit réel accessoire et indivisible, d'origine légale, judiciaire ou conventionnelle, qui exige en ce dernier cas un acte notarié. Son rang dépend de son inscription ; elle se réalise par saisie, attribution judiciaire ou pacte commissoire, ces deux dernières voies étant fermées sur la résidence principale.
  articles: [civ 2385]
  related: [immeuble, créancier, droit réel]
- headword: prescription acquisitive
  domain: property
  minLevel: 5
  plain: Façon de devenir propriétaire d'un bien en se comportant comme tel pendant de longues années.
  licence: Mécanisme par lequel une possession utile et prolongée rend titulaire d'un droit réel. Pour un immeuble, le délai est de trente ans, ou de dix ans avec bonne foi et juste titre.
  master: Mode originaire et rétroactif d'acquisition, qui aligne le droit sur le fait et fournit la preuve la plus sûre de la propriété immobilière. Le possesseur peut joindre à son temps celui de son auteur ; le détenteur précaire ne prescrit pas, sauf interversion de titre.
  articles: [civ 2258, civ 2272]
  synonyms: [usucapion]
  related: [possession]
- headword: droit réel
  domain: property
  minLevel: 5
  plain: Pouvoir qu'une personne exerce directement sur une chose, sans avoir besoin de passer par quelqu'un d'autre.
  licence: Prérogative qui porte directement sur une chose et qui est opposable à tous. Elle est principale, comme la propriété, ou accessoire à une créance, comme l'hypothèque.
  master: Pouvoir immédiat sur un bien, assorti d'un droit de suite, que Planiol ramenait à une obligation passive universelle. Sa liste n'est pas fermée, puisque l'arrêt Maison de poésie permet au propriétaire de consentir une jouissance spéciale de son bien.
  articles: [civ 543]
  related: [propriété, usufruit, servitude, possession]
- headword: trouble anormal de voisinage
  domain: property
  minLevel: 3
  plain: Gêne, comme un bruit ou une odeur, qui dépasse ce que l'on doit supporter de ceux qui vivent à côté.
  licence: Nuisance qui excède les inconvénients ordinaires de la proximité entre fonds et oblige son auteur à réparation, même sans faute.
  master: Source de responsabilité de plein droit, prétorienne jusqu'à la loi du 15 avril 2024. L'anormalité s'apprécie selon le lieu, la durée et l'intensité ; l'antériorité d'une activité conforme à la réglementation, poursuivie sans aggravation, fait échec à l'action du nouvel arrivant.
  articles: [civ 1253]
  variants: [trouble anormal du voisinage]
  related: [propriété, responsabilité civile]
