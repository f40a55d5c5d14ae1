- headword: accession
  domain: property
  minLevel: 5
  plain: Règle qui donne au propriétaire d'une chose ce qu'elle produit et ce qui vient s'y incorporer.
  licence: Mode d'acquisition étendant la propriété d'une chose à ce qu'elle produit et à ce qui s'y unit, naturellement ou par le fait de l'homme.
  master: Extension légale de la propriété du principal à l'accessoire, par production ou incorporation. En matière immobilière, le sol attire les constructions, sous réserve de l'indemnisation du constructeur. La règle est supplétive, une convention pouvant la différer ou l'écarter pour créer un droit de superficie.
  articles: [civ 546, civ 551]
  related: [superficies solo cedit, alluvion, spécification]
- headword: droit de rétention
  domain: property
  minLevel: 5
  plain: Possibilité de garder la chose d'autrui tant qu'on n'est pas payé, comme le garagiste avec une voiture réparée.
  licence: Faculté pour un créancier de refuser de restituer une chose jusqu'à complet paiement. Elle suppose un lien de connexité et se perd par le dessaisissement volontaire.
  master: Pouvoir de blocage du créancier qui détient une chose en lien avec sa créance. La jurisprudence y voit un droit réel opposable à tous, même aux tiers non tenus de la dette, sans le qualifier de sûreté. Dépourvu de préférence et de suite, il est pourtant très efficace en procédure collective.
  articles: [civ 2286]
  related: [gage, exception d'inexécution]
- headword: droit de suite
  domain: property
  minLevel: 5
  plain: Pouvoir de saisir un bien donné en garantie même après sa vente à quelqu'un d'autre.
  licence: Attribut du droit réel permettant à son titulaire d'atteindre le bien en quelques mains qu'il passe. Le créancier hypothécaire peut ainsi saisir l'immeuble vendu.
  master: Prérogative permettant d'exercer un droit réel contre tout acquéreur du bien, où une partie de la doctrine ne voit que son opposabilité. En matière hypothécaire, elle suppose l'inscription ; tenu seulement sur l'immeuble, le tiers acquéreur peut payer, purger ou subir la saisie.
  otherSenses: [{ domain: business, text: "Droit inaliénable de l'auteur d'une œuvre graphique ou plastique à une part du prix des reventes où intervient un professionnel du marché de l'art." }]
  articles: [civ 2454]
  contrasts: [droit de préférence]
  related: [hypothèque, droit réel]
- headword: copropriété
  domain: property
  minLevel: 3
  plain: Organisation d'un immeuble où chacun possède son appartement et partage avec les autres le toit, l'escalier ou le terrain.
  licence: Régime d'un immeuble bâti réparti entre plusieurs personnes par lots, dont chacun associe une partie privative à une quote-part des parties communes.
  master: Statut des immeubles bâtis divisés en lots, fixé par la loi du 10 juillet 1965 et impératif lorsqu'ils servent au moins partiellement à l'habitation. Il combine droit exclusif, indivision forcée et personne morale, le syndicat. La destination de l'immeuble borne tant la liberté individuelle que le pouvoir majoritaire.
  related: [lot de copropriété, indivision, syndicat des copropriétaires]
- headword: droit de préférence
  domain: property
  minLevel: 5
  plain: Avantage d'un créancier qui est payé avant les autres sur le prix de vente d'un bien.
  licence: Attribut des sûretés réelles permettant d'être payé par priorité sur la valeur d'un bien, en échappant au concours des créanciers chirographaires.
  master: Priorité de paiement dérogeant à la répartition proportionnelle entre créanciers. Elle suppose une cause légitime, privilège, gage, nantissement ou hypothèque, et s'exerce selon un rang fixé par la loi ou la publicité. Elle se distingue de l'exclusivité des propriétés-sûretés, qui évite tout concours.
  articles: [civ 2285]
  contrasts: [droit de suite]
  related: [sûreté réelle, privilège, rang des créanciers]
- headword: immeuble par destination
  domain: property
  minLevel: 5
  plain: Objet déplaçable que la loi traite comme une partie du terrain ou du bâtiment auquel il sert, tel le tracteur d'une ferme.
  licence: Chose mobilière fictivement soumise au régime du fonds auquel son propriétaire l'a affectée pour l'exploiter ou attachée à perpétuelle demeure. Les deux biens doivent appartenir à la même personne.
  master: Meuble immobilisé par fiction pour préserver une unité économique ou esthétique. Il faut une identité de propriétaire et un lien objectif, affectation au service du fonds ou attache à perpétuelle demeure ; la seule volonté ne suffit pas. Le bien suit alors le fonds vendu, hypothéqué ou saisi.
  articles: [civ 524, civ 525]
  contrasts: [immeuble par nature, meuble par anticipation]
  related: [immeuble]
- headword: nue-propriété
  domain: property
  minLevel: 4
  plain: Droit de celui à qui appartient un bien dont un autre a, pour un temps, l'usage et les revenus.
  licence: Droit conservé par le maître d'un bien grevé d'usufruit, qui peut en disposer sans en user ni en percevoir les fruits. Il redevient complet à l'extinction de l'usufruit.
  master: Situation du propriétaire privé de la jouissance par un usufruit, avec vocation à la recouvrer. Il peut céder son droit sans nuire à l'usufruitier, avec lequel il n'est pas en indivision. Les grosses réparations lui incombent, sans que l'usufruitier puisse, sauf clause contraire, l'y contraindre.
  articles: [civ 599, civ 605]
  contrasts: [usufruit]
  related: [abusus, démembrement du droit de propriété]
- headword: sûreté réelle
  domain: property
  minLevel: 5
  plain: Toute garantie qui réserve un ou plusieurs biens au paiement d'une dette, plutôt que d'engager une autre personne.
  licence: Garantie consistant à affecter un ou plusieurs biens au paiement préférentiel ou exclusif d'un créancier. Sa source est légale, judiciaire ou conventionnelle.
  master: Affectation de biens présents ou futurs au paiement d'une créance, dont elle est l'accessoire. Définie dans le Code civil depuis l'ordonnance du 15 septembre 2021, elle opère soit par préférence (privilège, gage, nantissement, hypothèque), soit par exclusivité (propriété retenue ou cédée).
  contrasts: [sûreté personnelle]
  related: [sûreté, gage, hypothèque]
- headword: gage
  domain: property
  minLevel: 4
  plain: Garantie portant sur un objet, que le créancier pourra faire vendre s'il n'est pas remboursé.
  licence: Sûreté conventionnelle conférant à un créancier un droit de préférence sur un ou plusieurs meubles corporels. Elle se constitue avec ou sans dépossession.
  master: Sûreté conventionnelle sur des meubles corporels, présents ou futurs. Contrat réel jusqu'en 2006, il est désormais solennel, parfait par un écrit ; dépossession ou publicité ne servent qu'à l'opposabilité. Il se réalise par vente forcée, attribution judiciaire ou pacte commissoire.
  articles: [civ 2333, civ 2336, civ 2337]
  contrasts: [nantissement, hypothèque]
  related: [sûreté réelle, gage sans dépossession]
- headword: nantissement
  domain: property
  minLevel: 5
  plain: Garantie d'une dette prise sur un bien immatériel, comme des parts de société ou un compte bancaire.
  licence: Sûreté affectant un ou plusieurs meubles incorporels, présents ou futurs, au paiement d'une obligation. Elle est conventionnelle ou judiciaire.
  master: Sûreté sur meubles incorporels, distinguée du gage par son assiette depuis 2006. Le Code civil régit celle qui grève les créances ; les autres suivent, faute de texte spécial, les règles du gage, sans le droit de rétention fictif reconnu au gagiste sans dépossession.
  articles: [civ 2355]
  contrasts: [gage]
  related: [sûreté réelle, nantissement de créance, nantissement de fonds de commerce]
- headword: privilège
  domain: property
  minLevel: 5
  plain: Priorité de paiement que la loi accorde d'elle-même à certaines dettes, comme les salaires.
  licence: Sûreté légale donnant un rang prioritaire à un créancier en raison de la qualité de sa créance. Elle est générale ou spéciale.
  master: Cause légale de préférence attachée à la qualité de la créance, d'interprétation stricte et en principe dépourvue de droit de suite. Son rang dépend de la loi plutôt que de sa date. La réforme de 2021 a transformé les privilèges immobiliers spéciaux en hypothèques légales spéciales.
  articles: [civ 2330]
  related: [droit de préférence, privilège général, privilège spécial]
- headword: fiducie
  domain: property
  minLevel: 5
  plain: Opération où l'on transfère des biens à un professionnel, qui les garde à part et les gère dans un but convenu.
  licence: Opération par laquelle un constituant transfère des biens à une personne qui les tient séparés des siens et agit dans un but déterminé au profit d'un bénéficiaire.
  master: Transfert de propriété temporaire et finalisé, introduit en 2007, qui crée un patrimoine d'affectation à des fins de gestion ou de garantie. Seuls certains établissements financiers, assureurs et les avocats peuvent le recevoir. À la différence du trust, il ne peut servir une intention libérale, à peine de nullité.
  articles: [civ 2011, civ 2013]
  related: [patrimoine d'affectation, fiducie-sûreté]
- headword: publicité foncière
  domain: property
  minLevel: 5
  plain: Enregistrement officiel des ventes et des droits sur les terrains et bâtiments, pour que chacun puisse les connaître.
  licence: Système de formalités portant à la connaissance des tiers les droits réels sur les immeubles, afin de les leur rendre opposables. Il suppose en principe un acte authentique.
  master: Dispositif d'information sur les droits immobiliers, construit par le décret du 4 janvier 1955. La formalité, subordonnée à un acte authentique, ne crée pas le droit et ne purge pas ses vices. Elle règle, par l'inopposabilité, le conflit entre ayants cause d'un même auteur.
  articles: [civ 710-1, civ 1198]
  related: [inscription hypothécaire, livre foncier, opposabilité]
- headword: bien
  domain: property
  minLevel: 3
  plain: Tout ce qui a une valeur et peut appartenir à quelqu'un, comme une maison, un vélo ou un brevet.
  licence: Chose ou droit susceptible d'appropriation et figurant à l'actif d'un patrimoine. Il est nécessairement meuble ou immeuble, et peut être corporel ou incorporel.
  master: Valeur appropriable, corporelle ou non, que le Code civil classe en meubles et immeubles sans la définir. La doctrine en cherche le critère dans l'utilité, la rareté ou la cessibilité. La Cour européenne en retient une notion autonome, étendue à l'espérance légitime d'obtenir une créance.
  articles: [civ 516]
  related: [chose, patrimoine, bien corporel]
- headword: clause de réserve de propriété
  domain: property
  minLevel: 5
  plain: Passage d'un contrat prévoyant que la marchandise livrée reste au vendeur tant qu'elle n'est pas entièrement payée.
  licence: Stipulation écrite suspendant l'effet translatif d'un contrat jusqu'au paiement intégral du prix. Le vendeur impayé peut obtenir la restitution du bien.
  master: Sûreté par laquelle l'aliénateur retient son droit sur la chose jusqu'à complet paiement. Accessoire de la créance, elle se transmet avec elle et se reporte sur le prix de revente ou l'indemnité d'assurance. En procédure collective, elle fonde une revendication dans les trois mois de la publication du jugement d'ouverture.
  articles: [civ 2367, civ 2372]
  related: [sûreté réelle, revendication]
