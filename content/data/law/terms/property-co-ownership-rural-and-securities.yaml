- headword: sûreté
  domain: property
  minLevel: 5
  plain: Toute garantie donnée à un créancier pour augmenter ses chances d'être payé.
  licence: Mécanisme accessoire à une créance, qui protège son titulaire contre l'insolvabilité du débiteur par l'engagement d'un tiers ou l'affectation d'un bien.
  otherSenses: [{ domain: constitutional, text: "Droit de ne pas être arrêté ni détenu arbitrairement, proclamé par la Déclaration de 1789." }]
  related: [sûreté réelle, sûreté personnelle, garantie]
- headword: collocation
  domain: property
  minLevel: 6
  plain: Attribution à chaque créancier de sa place et de sa part dans le prix d'un bien vendu.
  licence: Admission d'un créancier, pour un rang et un montant déterminés, dans la distribution du prix d'un bien saisi ou réalisé.
  related: [rang des créanciers]
- headword: indivisaire
  domain: property
  minLevel: 5
  plain: Chacune des personnes qui possèdent ensemble un même bien non partagé, comme des héritiers.
  licence: Titulaire d'une quote-part d'un bien sur lequel d'autres ont un droit de même nature, sans division matérielle. Il peut céder sa part et provoquer le partage.
  articles: [civ 815]
  related: [indivision, quote-part]
- headword: quote-part
  domain: property
  minLevel: 4
  plain: Fraction qui revient à chacun dans un bien ou une dépense commune, par exemple un tiers.
  licence: Fraction abstraite mesurant les droits ou les obligations d'une personne dans un ensemble, sans correspondre à une portion matérielle déterminée.
  related: [indivisaire, tantièmes]
- headword: licitation
  domain: property
  minLevel: 6
  plain: Vente aux enchères d'un bien appartenant à plusieurs et impossible à partager, pour en répartir le prix.
  licence: Vente aux enchères d'un bien indivis qui ne peut être commodément partagé ou attribué. Le prix est ensuite réparti entre les indivisaires.
  articles: [civ 1686]
  related: [adjudication, partage]
- headword: convention d'indivision
  domain: property
  minLevel: 5
  plain: Accord écrit entre les propriétaires d'un même bien pour le garder ensemble et organiser sa gestion.
  licence: Contrat écrit organisant l'exercice de droits concurrents sur un bien non partagé. Conclu pour cinq ans au plus, renouvelables, il écarte le partage sauf justes motifs ; il peut aussi être sans terme.
  articles: [civ 1873-2, civ 1873-3]
  related: [indivision]
- headword: indemnité d'occupation
  domain: property
  minLevel: 5
  plain: Somme due par celui qui habite seul un bien commun, ou qui reste dans un logement sans en avoir le droit.
  licence: Somme compensant la jouissance privative d'un bien indivis ou le maintien sans titre dans un immeuble. Elle se calcule d'après la valeur locative.
  articles: [civ 815-9]
  contrasts: [loyer]
  related: [indivisaire]
- headword: bail emphytéotique
  domain: property
  minLevel: 5
  plain: Location de très longue durée, souvent à faible loyer, qui donne presque les pouvoirs d'un propriétaire.
  licence: Location d'immeuble de plus de dix-huit ans et de quatre-vingt-dix-neuf ans au plus, conférant un droit réel librement cessible et hypothécable, sans imposer par nature de bâtir.
  synonyms: [emphytéose]
  related: [bail à construction, bail emphytéotique administratif]
- headword: bail à construction
  domain: property
  minLevel: 6
  plain: Longue location d'un terrain à quelqu'un qui s'engage à y bâtir.
  licence: Contrat de dix-huit à quatre-vingt-dix-neuf ans obligeant à titre principal le preneur à édifier et entretenir des bâtiments sur le terrain loué. Il lui confère un droit réel immobilier.
  related: [bail emphytéotique, droit de superficie]
- headword: bail réel solidaire
  domain: property
  minLevel: 6
  acronym: BRS
  plain: Formule qui permet à un ménage modeste d'acheter un logement moins cher, sans acheter le terrain.
  licence: Contrat de longue durée par lequel un organisme foncier, qui conserve le sol, consent des droits sur un logement sous plafonds de ressources et de prix. La revente est encadrée.
  related: [droit de superficie, bail emphytéotique]
- headword: bail rural
  domain: property
  minLevel: 5
  plain: Location de terres ou de bâtiments à un agriculteur pour qu'il les exploite.
  licence: Mise à disposition onéreuse d'un immeuble agricole en vue de son exploitation. Un statut d'ordre public assure au preneur neuf ans au moins, le renouvellement et un droit de préemption.
  related: [fermage, métayage, bail]
- headword: fermage
  domain: property
  minLevel: 5
  plain: Location de terres agricoles contre un loyer fixé d'avance, quelle que soit la récolte.
  licence: Mode de location d'un fonds agricole moyennant un loyer indépendant de la récolte, encadré par arrêté préfectoral. Le mot désigne aussi ce loyer.
  contrasts: [métayage]
  related: [bail rural]
- headword: métayage
  domain: property
  minLevel: 5
  plain: Location de terres agricoles où le propriétaire est payé par une part de la récolte.
  licence: Location d'un fonds agricole avec partage des produits et des charges entre le preneur et le bailleur. La part de celui-ci est en principe limitée au tiers.
  contrasts: [fermage]
  related: [bail rural]
- headword: régime forestier
  domain: property
  minLevel: 6
  plain: Règles de protection et de gestion des bois qui appartiennent à l'État ou aux communes.
  licence: Statut de conservation et d'exploitation applicable aux bois de l'État et à ceux des collectivités qui y sont soumis. L'ONF le met en œuvre.
  related: [affouage, domaine privé]
- headword: cheptel
  domain: property
  minLevel: 6
  plain: Troupeau confié à quelqu'un pour qu'il le garde, le nourrisse et le soigne.
  licence: Fonds de bétail remis par contrat à un preneur chargé de l'entretenir, généralement contre un partage des profits. Le mot désigne aussi ce bail.
  articles: [civ 1800]
  variants: [bail à cheptel]
  related: [bail rural]
- headword: Safer
  domain: property
  minLevel: 5
  plain: Organisme qui surveille les ventes de terres agricoles et peut les acheter en priorité pour les revendre à des exploitants.
  licence: Société sans but lucratif, contrôlée par l'État, qui régule le marché des terres agricoles en les acquérant, au besoin par préemption, pour les rétrocéder.
  variants: [société d'aménagement foncier et d'établissement rural]
  related: [droit de préemption]
- headword: remembrement
  domain: property
  minLevel: 5
  plain: Redistribution de petits champs dispersés pour former des terrains plus grands et plus faciles à cultiver.
  licence: Opération d'aménagement imposant un échange général de parcelles afin de regrouper les terres de chaque propriétaire. Depuis 2005, on parle d'aménagement foncier agricole et forestier.
  related: [Safer]
- headword: contrôle des structures
  domain: property
  minLevel: 6
  plain: Obligation d'obtenir l'accord du préfet pour créer ou agrandir certaines fermes.
  licence: Police administrative soumettant à autorisation ou déclaration certaines installations, extensions ou réunions d'exploitations agricoles. Elle porte sur la mise en valeur des terres et non sur leur propriété.
  related: [bail rural, Safer]
- headword: droit de préemption
  domain: property
  minLevel: 4
  plain: Priorité pour acheter un bien mis en vente, à la place de l'acheteur prévu.
  licence: Faculté d'acquérir par priorité un bien que son propriétaire a décidé de vendre. La loi l'accorde notamment à certains locataires, aux indivisaires et à des personnes publiques.
  contrasts: [expropriation]
  related: [pacte de préférence, droit de préemption urbain]
- headword: droit de reprise
  domain: property
  minLevel: 5
  plain: Possibilité pour un propriétaire de récupérer le bien loué afin de l'habiter ou de le cultiver lui-même.
  licence: Faculté pour le bailleur de refuser le renouvellement afin d'exploiter ou d'habiter le bien, lui-même ou par un proche. Elle s'exerce par un congé motivé.
  otherSenses: [{ domain: tax, text: "Pouvoir de l'administration de réparer, dans un certain délai, les omissions ou insuffisances d'une imposition." }]
  related: [bail rural, délai de reprise]
- headword: chemin rural
  domain: property
  minLevel: 5
  plain: Petite voie de campagne ouverte à tous, qui appartient à la commune sans être une route classée.
  licence: Voie appartenant à une commune, affectée à l'usage du public mais non classée dans la voirie communale. Elle relève du domaine privé.
  related: [domaine privé]
- headword: groupement agricole d'exploitation en commun
  domain: property
  minLevel: 6
  acronym: GAEC
  plain: Société où plusieurs paysans travaillent ensemble dans une même ferme, comme en famille.
  licence: Société civile agréée dont les associés, personnes physiques, doivent tous participer au travail de la ferme. Par transparence, chacun conserve les avantages d'un chef d'entreprise individuel.
  contrasts: [groupement foncier agricole]
  related: [société civile]
- headword: groupement foncier agricole
  domain: property
  minLevel: 6
  acronym: GFA
  plain: Société créée pour posséder des terres cultivables, souvent afin d'éviter leur partage lors d'un héritage.
  licence: Société civile ayant pour objet de détenir des terres pour créer ou conserver des exploitations, le plus souvent en les donnant à bail.
  contrasts: [groupement agricole d'exploitation en commun]
  related: [société civile, bail rural]
- headword: affouage
  domain: property
  minLevel: 6
  plain: Possibilité pour les habitants d'un village de recevoir du bois de la forêt communale.
  licence: Attribution aux habitants, sur décision du conseil municipal, du bois d'une coupe communale pour leurs besoins domestiques. Ils ne peuvent le revendre.
  related: [régime forestier]
- headword: vaine pâture
  domain: property
  minLevel: 7
  plain: Vieille coutume permettant aux habitants de faire paître leurs bêtes sur les champs non fermés, après la récolte.
  licence: Droit collectif coutumier de mener le bétail sur les terres non closes d'une commune une fois la récolte enlevée. Le propriétaire y échappe en principe en se clôturant.
  articles: [civ 648]
  related: [clôture, affouage]
- headword: parties communes
  domain: property
  minLevel: 3
  plain: Endroits d'un immeuble qui appartiennent à tous les propriétaires, comme l'escalier ou le toit.
  licence: Éléments d'un immeuble affectés à l'usage ou à l'utilité de tous les copropriétaires ou de plusieurs. Indivis, ils ne peuvent faire l'objet d'un partage forcé.
  contrasts: [parties privatives]
  related: [copropriété, tantièmes]
- headword: parties privatives
  domain: property
  minLevel: 4
  plain: Endroits d'un immeuble réservés à un seul propriétaire, comme l'intérieur de son appartement.
  licence: Éléments d'un immeuble réservés à l'usage exclusif d'un copropriétaire et lui appartenant en propre. Il en use librement, sous réserve des droits des autres et de la destination de l'immeuble.
  contrasts: [parties communes]
  related: [lot de copropriété]
- headword: règlement de copropriété
  domain: property
  minLevel: 4
  plain: Document qui fixe les règles de vie d'un immeuble et le partage de ses dépenses.
  licence: Acte conventionnel obligatoire déterminant la destination et les conditions de jouissance des parties d'un immeuble divisé en lots, ainsi que la répartition des charges. Publié, il s'impose aux acquéreurs.
  related: [état descriptif de division, copropriété]
- headword: état descriptif de division
  domain: property
  minLevel: 6
  plain: Document qui numérote et décrit chaque appartement, cave ou parking d'un immeuble.
  licence: Document identifiant chaque lot d'un immeuble par un numéro, sa situation et sa quote-part, pour les besoins de la publicité foncière. Il n'a pas par lui-même valeur contractuelle.
  related: [règlement de copropriété, lot de copropriété]
- headword: conseil syndical
  domain: property
  minLevel: 4
  plain: Petit groupe de propriétaires élus pour aider et surveiller celui qui gère leur immeuble.
  licence: Organe bénévole élu par l'assemblée des copropriétaires pour assister le gestionnaire de l'immeuble et contrôler sa gestion. Il peut recevoir certaines délégations.
  contrasts: [syndic de copropriété, syndicat des copropriétaires]
  related: [copropriété]
- headword: charges de copropriété
  domain: property
  minLevel: 4
  plain: Dépenses d'un immeuble, comme le ménage ou l'ascenseur, partagées entre ses propriétaires.
  licence: Dépenses collectives réparties entre les titulaires de lots. Celles de conservation et d'administration suivent la valeur relative des lots, celles des services et équipements leur utilité objective.
  related: [tantièmes, copropriété]
- headword: assemblée générale des copropriétaires
  domain: property
  minLevel: 4
  plain: Réunion, au moins annuelle, où ceux qui possèdent les logements d'un immeuble votent le budget et les travaux.
  licence: Organe délibérant réunissant tous les titulaires de lots d'un immeuble, à des majorités variant selon la décision. Opposants et défaillants ont deux mois après notification du procès-verbal pour contester.
  related: [syndicat des copropriétaires, assemblée générale]
- headword: destination de l'immeuble
  domain: property
  minLevel: 6
  plain: Usage et standing prévus pour un bâtiment, que chaque propriétaire d'appartement doit respecter.
  licence: Vocation d'un bâtiment en copropriété, résultant des actes, de ses caractères et de sa situation. Elle seule justifie les restrictions apportées par le règlement aux droits de chacun.
  related: [règlement de copropriété]
- headword: association syndicale libre
  domain: property
  minLevel: 6
  acronym: ASL
  plain: Groupement de propriétaires voisins qui entretiennent ensemble des équipements, comme les rues d'un lotissement.
  licence: Personne morale de droit privé formée, par consentement unanime et écrit, entre propriétaires fonciers pour gérer des ouvrages d'intérêt commun. La qualité de membre se transmet avec l'immeuble.
  contrasts: [syndicat des copropriétaires]
  related: [lotissement]
- headword: lot de copropriété
  domain: property
  minLevel: 5
  plain: Ce qu'on achète dans un immeuble, soit un appartement ou un local avec une part des espaces partagés.
  licence: Bien immobilier composé indissociablement d'une partie privative et d'une quote-part des parties communes. Il peut être librement vendu ou hypothéqué.
  related: [parties privatives, tantièmes, copropriété]
- headword: syndic de copropriété
  domain: property
  minLevel: 4
  plain: Personne ou agence choisie par les propriétaires d'un immeuble pour le gérer au quotidien.
  licence: Mandataire, professionnel ou non, désigné par l'assemblée générale pour exécuter ses décisions, administrer l'immeuble et représenter la collectivité des titulaires de lots.
  contrasts: [syndicat des copropriétaires, conseil syndical]
  related: [copropriété]
- headword: syndicat des copropriétaires
  domain: property
  minLevel: 5
  plain: Groupement formé automatiquement par tous ceux qui possèdent une partie d'un même immeuble.
  licence: Personne morale réunissant de plein droit tous les titulaires de lots, chargée de conserver l'immeuble et d'administrer les parties communes. Elle répond des dommages provenant de celles-ci.
  contrasts: [syndic de copropriété, conseil syndical]
  related: [assemblée générale des copropriétaires, copropriété]
- headword: tantièmes
  domain: property
  minLevel: 5
  plain: Nombre qui mesure la part de chaque propriétaire dans un immeuble, et donc son poids dans les votes.
  licence: Unités exprimant la quote-part de parties communes attachée à chaque lot. Elles déterminent le nombre de voix en assemblée générale.
  synonyms: [millièmes]
  related: [quote-part, lot de copropriété]
- headword: fonds de travaux
  domain: property
  minLevel: 6
  plain: Épargne obligatoire des propriétaires d'un immeuble pour financer les futures rénovations.
  licence: Réserve alimentée par une cotisation annuelle obligatoire des copropriétaires en vue de rénovations à venir. Attachées aux lots, les sommes ne sont pas remboursées par le syndicat en cas de vente.
  related: [charges de copropriété]
- headword: division en volumes
  domain: property
  minLevel: 6
  plain: Découpage d'un ensemble immobilier en espaces superposés ayant chacun leur propriétaire, comme des bureaux au-dessus d'une gare.
  licence: Technique découpant un immeuble en propriétés tridimensionnelles autonomes, sans parties communes. Leurs rapports sont organisés par des servitudes et un cahier des charges.
  contrasts: [copropriété]
  related: [droit de superficie]
- headword: hypothèque conventionnelle
  domain: property
  minLevel: 5
  plain: Garantie qu'un propriétaire accorde volontairement sur sa maison, devant notaire, tout en continuant d'y vivre.
  licence: Sûreté immobilière sans dépossession consentie par contrat. Elle exige un acte notarié désignant les immeubles grevés et la somme garantie.
  articles: [civ 2409]
  contrasts: [hypothèque légale, hypothèque judiciaire]
  related: [hypothèque, hypothèque rechargeable]
- headword: hypothèque légale
  domain: property
  minLevel: 5
  plain: Garantie sur un immeuble que les textes accordent d'office à certains créanciers, comme le vendeur impayé.
  licence: Sûreté immobilière attachée de plein droit par un texte à certaines créances. Générale ou spéciale, elle profite notamment au Trésor, au vendeur et au prêteur de deniers.
  contrasts: [hypothèque conventionnelle, hypothèque judiciaire]
  related: [hypothèque]
- headword: hypothèque judiciaire
  domain: property
  minLevel: 6
  plain: Garantie provisoire prise sur l'immeuble d'un débiteur, en principe avec l'accord d'un juge, quand le paiement paraît menacé.
  licence: Sûreté immobilière prise à titre conservatoire pour une créance dont le recouvrement est menacé. Celle qui découle d'un jugement de condamnation est, elle, de nature légale.
  contrasts: [hypothèque conventionnelle]
  related: [sûreté judiciaire, hypothèque]
- headword: hypothèque rechargeable
  domain: property
  minLevel: 6
  plain: Garantie sur un immeuble qui peut resservir pour de nouveaux emprunts professionnels.
  licence: Sûreté immobilière que l'acte constitutif permet de réaffecter, dans la limite de son montant, à d'autres créances professionnelles, même au profit d'un nouveau créancier.
  articles: [civ 2416]
  related: [hypothèque conventionnelle, hypothèque]
- headword: antichrèse
  domain: property
  minLevel: 6
  plain: Garantie où le débiteur remet un immeuble à son créancier, qui en touche les revenus pour se rembourser.
  licence: Sûreté immobilière avec dépossession, permettant au créancier de percevoir les fruits et de les imputer sur les intérêts puis sur le capital.
  synonyms: [gage immobilier]
  contrasts: [hypothèque]
  related: [sûreté réelle]
- headword: inscription hypothécaire
  domain: property
  minLevel: 5
  plain: Enregistrement officiel d'une garantie prise sur un immeuble, qui fixe l'ordre entre les créanciers.
  licence: Formalité de publicité foncière rendant une sûreté immobilière opposable aux tiers et fixant son rang. Elle se périme faute de renouvellement.
  related: [publicité foncière, rang des créanciers]
- headword: prêt viager hypothécaire
  domain: property
  minLevel: 6
  plain: Emprunt garanti par son logement, qui n'est remboursé qu'à la mort de l'emprunteur ou à la vente.
  licence: Crédit garanti par un logement, dont le capital n'est exigible qu'au décès de l'emprunteur ou lors de l'aliénation du bien. La dette est plafonnée à la valeur de l'immeuble.
  related: [hypothèque conventionnelle]
- headword: pacte commissoire
  domain: property
  minLevel: 6
  plain: Accord prévoyant que le créancier impayé deviendra propriétaire du bien donné en garantie, sans passer par un juge.
  licence: Convention attribuant au créancier la propriété du bien grevé en cas de défaillance. Licite en principe depuis 2006, elle impose une évaluation objective et la restitution de l'excédent.
  articles: [civ 2348]
  contrasts: [clause de voie parée, attribution judiciaire]
  related: [gage]
- headword: attribution judiciaire
  domain: property
  minLevel: 6
  plain: Décision d'un tribunal qui donne au créancier impayé le bien servant de garantie, au lieu de le faire vendre.
  licence: Mode de réalisation d'une sûreté par lequel le juge transfère au créancier le bien grevé en paiement. La valeur excédant la dette doit être reversée ou consignée.
  articles: [civ 2347]
  contrasts: [pacte commissoire]
  related: [gage, hypothèque]
- headword: clause de voie parée
  domain: property
  minLevel: 7
  plain: Accord, en principe interdit, qui laisserait un créancier vendre lui-même le bien donné en garantie.
  licence: Stipulation autorisant le créancier à faire vendre le bien grevé sans suivre les formes légales de la saisie. Elle est prohibée pour protéger le débiteur d'une vente à vil prix.
  contrasts: [pacte commissoire]
  related: [saisie immobilière]
- headword: tiers acquéreur
  domain: property
  minLevel: 6
  plain: Acheteur d'un immeuble qui garantit la dette d'un autre, et qui risque donc de le voir saisi.
  licence: Nouveau propriétaire d'un immeuble hypothéqué, exposé au droit de suite sans être personnellement débiteur. Il peut payer, purger ou laisser saisir le bien.
  articles: [civ 2454]
  related: [droit de suite, purge]
- headword: chirographaire
  kind: adjective
  domain: property
  minLevel: 5
  plain: Se dit d'un créancier sans garantie particulière, payé après ceux qui en ont une.
  licence: Se dit du créancier dépourvu de cause de préférence, qui n'a que son droit de gage général. Il subit le concours de ses semblables, à proportion des créances.
  articles: [civ 2285]
  related: [au marc le franc, droit de gage général]
- headword: gage sans dépossession
  domain: property
  minLevel: 5
  plain: Garantie prise sur un objet que le débiteur garde et continue d'utiliser, comme sa voiture.
  licence: Sûreté conventionnelle sur un meuble corporel laissé entre les mains du constituant. Elle devient opposable aux tiers par inscription sur un registre.
  articles: [civ 2337, civ 2338]
  related: [gage]
- headword: nantissement de créance
  domain: property
  minLevel: 6
  plain: Garantie qui porte sur une somme qu'une autre personne doit à l'emprunteur.
  licence: Affectation en garantie, par écrit et sans transfert de propriété, d'un droit à paiement contre un tiers. Après notification, seul le bénéficiaire peut recevoir ce paiement.
  articles: [civ 2356, civ 2363]
  contrasts: [cession de créance]
  related: [nantissement]
- headword: nantissement de fonds de commerce
  domain: property
  minLevel: 5
  plain: Garantie prise sur l'affaire d'un marchand, avec sa clientèle et son enseigne, qu'il continue d'exploiter.
  licence: Sûreté inscrite grevant notamment la clientèle, l'enseigne, le nom et le droit au bail d'un exploitant, à l'exclusion des marchandises. Elle ne permet pas l'attribution judiciaire.
  articles: [com L142-1, com L142-2]
  related: [nantissement, fonds de commerce]
- headword: créancier privilégié
  domain: property
  minLevel: 5
  plain: Personne que la loi fait payer avant les autres, comme un salarié ou le fisc.
  licence: Titulaire d'un droit à paiement auquel la loi attache une priorité en raison de sa nature. Au sens large, l'expression vise tout bénéficiaire d'une cause de préférence.
  related: [privilège, chirographaire]
- headword: privilège général
  domain: property
  minLevel: 6
  plain: Priorité de paiement que la loi donne sur l'ensemble des meubles du débiteur, parfois aussi sur ses immeubles.
  licence: Cause légale de préférence portant sur tous les meubles du débiteur et parfois, subsidiairement, sur ses immeubles. Frais de justice et salaires en bénéficient.
  articles: [civ 2331]
  contrasts: [privilège spécial]
  related: [privilège]
- headword: privilège spécial
  domain: property
  minLevel: 6
  plain: Priorité de paiement que la loi donne sur un objet précis, par exemple au vendeur sur la chose vendue.
  licence: Cause légale de préférence limitée à un ou plusieurs meubles déterminés, liés à la créance. Le bailleur d'immeuble, le conservateur et le vendeur en bénéficient.
  articles: [civ 2332]
  contrasts: [privilège général]
  related: [privilège]
- headword: rang des créanciers
  domain: property
  minLevel: 5
  plain: Ordre dans lequel sont payés ceux à qui l'on doit de l'argent, quand il n'y en a pas assez pour tous.
  licence: Ordre de paiement des titulaires de droits concurrents sur le prix d'un même bien. Il dépend de la loi pour les privilèges, de la date de publicité pour les sûretés inscrites.
  related: [droit de préférence, collocation]
- headword: purge
  domain: property
  minLevel: 6
  plain: Procédure qui libère un immeuble acheté des garanties pesant sur lui, en offrant son prix aux créanciers.
  licence: Opération affranchissant un immeuble aliéné des hypothèques qui le grèvent, par le versement de son prix aux créanciers inscrits. À défaut d'accord, ceux-ci peuvent surenchérir du dixième.
  related: [tiers acquéreur, droit de suite]
- headword: fiducie-sûreté
  domain: property
  minLevel: 6
  plain: Garantie où un bien est transféré à un professionnel, qui le garde à part et le rend une fois la dette payée.
  licence: Transfert de la propriété d'un bien dans un patrimoine d'affectation pour garantir une obligation. En cas de défaillance, le créancier obtient le bien ou son prix, sous déduction de l'excédent.
  articles: [civ 2372-1]
  related: [fiducie, sûreté réelle]
- headword: cession de somme d'argent à titre de garantie
  domain: property
  minLevel: 6
  plain: Remise de fonds à un créancier, qui en devient propriétaire et devra les rendre si la dette est payée.
  licence: Sûreté transférant au créancier la propriété de fonds, qu'il impute sur la dette en cas de défaillance ou restitue après paiement. La réforme de 2021 l'a consacrée.
  synonyms: [gage-espèces]
  related: [sûreté réelle, dépôt de garantie]
- headword: sûreté réelle pour autrui
  domain: property
  minLevel: 6
  plain: Fait d'offrir un de ses biens en garantie de la dette d'un autre, sans engager le reste de sa fortune.
  licence: Affectation d'un bien à la garantie de la dette d'un tiers, sans engagement personnel du constituant. Depuis la réforme de 2021, plusieurs protections de la caution lui sont étendues.
  synonyms: [cautionnement réel]
  contrasts: [cautionnement]
  related: [sûreté réelle]
- headword: état hypothécaire
  domain: property
  minLevel: 6
  plain: Document officiel indiquant les propriétaires successifs d'un immeuble et les garanties qui pèsent dessus.
  licence: Relevé délivré par le service de la publicité foncière, retraçant les actes publiés et les inscriptions grevant un immeuble. Le notaire le demande avant une vente.
  related: [publicité foncière, inscription hypothécaire]
- headword: agent des sûretés
  domain: property
  minLevel: 7
  plain: Personne qui prend et gère les garanties d'un prêt pour le compte de plusieurs banques.
  licence: Intermédiaire qui prend, gère et réalise des garanties en son nom propre au profit de créanciers. Il les détient dans un patrimoine affecté, distinct du sien.
  articles: [civ 2488-6]
  related: [patrimoine d'affectation, sûreté]
- headword: droit d'échelle
  domain: property
  minLevel: 6
  plain: Possibilité de passer quelques jours chez le voisin pour réparer un mur ou un toit inaccessible autrement.
  licence: Accès temporaire au fonds voisin pour des réparations indispensables sur un bâtiment en limite. Faute de servitude légale, il résulte d'un accord ou d'une autorisation judiciaire.
  synonyms: [tour d'échelle]
  related: [droit de passage]
- headword: droit de surplomb
  domain: property
  minLevel: 7
  plain: Possibilité de faire dépasser un peu l'isolation de sa façade au-dessus du terrain voisin, contre paiement.
  licence: Faculté légale, créée en 2021, de faire déborder une isolation thermique extérieure au-dessus du fonds voisin, de trente-cinq centimètres au plus. Elle suppose une indemnité préalable.
  related: [empiètement, droit d'échelle]
- headword: warrant agricole
  domain: property
  minLevel: 7
  plain: Garantie qui permet à un paysan d'emprunter sur sa récolte ou son matériel tout en les gardant.
  licence: Gage sans dépossession propre aux exploitants ruraux, portant sur leurs récoltes, leur bétail ou leur matériel et constaté par un titre endossable.
  related: [gage sans dépossession, warrant]
- headword: au marc le franc
  kind: phrase
  domain: property
  minLevel: 6
  plain: Se dit d'un partage où chaque créancier reçoit le même pourcentage de ce qu'on lui doit.
  licence: Proportionnellement au montant de chaque créance. Ce mode de répartition s'applique entre créanciers de même rang lorsque les fonds ne suffisent pas à tous les payer.
  articles: [civ 2285]
  variants: [au marc l'euro]
  related: [chirographaire]
