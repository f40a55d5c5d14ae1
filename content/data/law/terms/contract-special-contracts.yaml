- headword: promesse de vente
  domain: contract
  minLevel: 4
  plain: Accord par lequel un propriétaire s'engage à céder son bien à quelqu'un, à un prix déjà fixé.
  licence: Avant-contrat par lequel un propriétaire s'engage à céder un bien à un prix déterminé. Il est unilatéral si le bénéficiaire garde une option, synallagmatique si celui-ci s'engage à acheter.
  articles: [civ 1124, civ 1589]
  related: [promesse unilatérale, compromis de vente, avant-contrat]
- headword: compromis de vente
  domain: contract
  minLevel: 4
  plain: Accord où vendeur et acheteur d'un logement s'engagent tous les deux, avant la signature définitive chez le notaire.
  licence: Avant-contrat par lequel deux parties s'engagent réciproquement, l'une à céder et l'autre à acquérir un bien à un prix convenu. Il vaut en principe vente, souvent sous conditions suspensives.
  articles: [civ 1589]
  synonyms: [promesse synallagmatique de vente]
  contrasts: [promesse unilatérale]
  related: [promesse de vente, avant-contrat]
- headword: indemnité d'immobilisation
  domain: contract
  minLevel: 6
  plain: Somme que garde le propriétaire ayant réservé son bien à quelqu'un qui finalement ne l'achète pas.
  licence: Prix de l'exclusivité accordée au bénéficiaire d'une promesse unilatérale, acquis au promettant si l'option n'est pas levée. Ne sanctionnant aucune inexécution, il échappe à la révision judiciaire.
  contrasts: [clause pénale]
  related: [promesse unilatérale, arrhes]
- headword: prix
  domain: contract
  minLevel: 2
  plain: Somme d'argent qu'il faut donner pour acheter une chose ou obtenir un service.
  licence: Contrepartie monétaire d'une chose ou d'un service. Dans la vente, elle doit être réelle, sérieuse, et déterminée ou déterminable dès la conclusion.
  articles: [civ 1591]
  related: [vente, loyer]
- headword: acompte
  domain: contract
  minLevel: 4
  plain: Première partie du prix, versée à la commande, qui ne permet pas de changer d'avis.
  licence: Paiement partiel qui s'impute sur le prix d'un contrat définitivement conclu. Il n'ouvre aucune faculté de se dédire à l'une ou l'autre partie.
  contrasts: [arrhes]
  related: [paiement, prix]
- headword: arrhes
  domain: contract
  minLevel: 4
  plain: Somme versée pour réserver, que le client perd s'il renonce et que le vendeur rend en double s'il annule.
  licence: Somme versée à la conclusion et permettant à chacun de se dédire, l'un en l'abandonnant, l'autre en restituant le double. Les avances du consommateur sont présumées avoir cette nature.
  articles: [civ 1590]
  contrasts: [acompte]
  related: [faculté de dédit]
- headword: devis
  domain: contract
  minLevel: 3
  plain: Document où un professionnel décrit les travaux proposés et leur prix avant de commencer.
  licence: État descriptif et chiffré de prestations, établi avant leur exécution. Il constitue en général une offre, qui forme le contrat dès que le client l'accepte.
  related: [offre, louage d'ouvrage]
- headword: échange
  domain: contract
  minLevel: 2
  plain: Accord où chacun donne une chose à l'autre au lieu de payer avec de l'argent.
  licence: Contrat par lequel chaque partie transfère un bien en contrepartie d'un autre bien. Une soulte peut compenser la différence de valeur ; la rescision pour lésion est exclue.
  articles: [civ 1702, civ 1706]
  contrasts: [vente]
  related: [soulte]
- headword: vente de gré à gré
  domain: contract
  minLevel: 5
  plain: Cession d'un bien à un acheteur choisi, pour un prix discuté directement avec lui.
  licence: Cession conclue à l'amiable avec un acquéreur déterminé, sans adjudication. En liquidation judiciaire, elle suppose l'autorisation du juge-commissaire, qui en fixe les conditions.
  contrasts: [vente aux enchères]
  related: [vente, contrat de gré à gré]
- headword: vente aux enchères
  domain: contract
  minLevel: 3
  plain: Séance publique où un objet revient à la personne qui propose le prix le plus élevé.
  licence: Cession publique dans laquelle le bien est adjugé au plus offrant après mise en concurrence. Elle est volontaire ou judiciaire, notamment après une saisie.
  contrasts: [vente de gré à gré]
  related: [vente, adjudication, licitation]
- headword: vente à l'essai
  domain: contract
  minLevel: 6
  plain: Achat qui ne devient définitif qu'après avoir testé l'objet et constaté qu'il convient.
  licence: Cession subordonnée à la vérification, par l'usage, que la chose présente les qualités attendues. La loi la présume conclue sous condition suspensive.
  articles: [civ 1588]
  related: [agréage, condition suspensive, vente]
- headword: agréage
  domain: contract
  minLevel: 7
  plain: Fait, pour un acheteur, de goûter une marchandise comme le vin et de l'approuver avant d'être engagé.
  licence: Approbation de la marchandise par l'acheteur après dégustation ou examen. Pour les denrées qu'il est d'usage de goûter, la vente n'est pas formée auparavant.
  articles: [civ 1587]
  related: [vente à l'essai]
- headword: vente de la chose d'autrui
  domain: contract
  minLevel: 5
  plain: Fait de céder contre de l'argent un bien dont on n'est pas le propriétaire.
  licence: Cession d'un bien par celui qui n'en est pas propriétaire. Seul l'acheteur peut en demander la nullité ; le véritable propriétaire agit en revendication.
  articles: [civ 1599]
  related: [garantie d'éviction, nullité relative]
- headword: vente en l'état futur d'achèvement
  acronym: VEFA
  domain: contract
  minLevel: 5
  plain: Achat sur plan d'un logement pas encore construit, que l'on paie au fil du chantier.
  licence: Cession d'un immeuble à construire dans laquelle l'acquéreur devient aussitôt propriétaire du sol, puis des ouvrages à mesure de leur exécution. Le prix suit l'avancement des travaux.
  articles: [civ 1601-3]
  synonyms: [vente sur plan]
  related: [vente, garantie décennale]
- headword: réméré
  domain: contract
  minLevel: 6
  plain: Droit que garde un vendeur de reprendre son bien en remboursant l'acheteur dans un certain délai.
  licence: Pacte réservant au vendeur le droit de reprendre la chose contre remboursement du prix et des frais, pendant cinq ans au plus. Le code parle désormais de faculté de rachat.
  articles: [civ 1659, civ 1660]
  variants: [vente à réméré]
  related: [vente, condition résolutoire]
- headword: viager
  domain: contract
  minLevel: 4
  plain: Vente d'un logement contre une somme versée régulièrement au vendeur jusqu'à sa mort.
  licence: Vente dont le prix consiste, en tout ou partie, en une rente servie jusqu'au décès du vendeur. Un capital initial, le bouquet, s'y ajoute souvent.
  articles: [civ 1968]
  related: [rente viagère, contrat aléatoire]
- headword: rente viagère
  domain: contract
  minLevel: 5
  plain: Somme versée à intervalles réguliers à une personne aussi longtemps qu'elle reste en vie.
  licence: Droit de percevoir des arrérages périodiques jusqu'au décès d'une personne. Le contrat est sans effet si elle meurt dans les vingt jours d'une maladie dont elle était déjà atteinte.
  articles: [civ 1968, civ 1975]
  related: [viager, contrat aléatoire]
- headword: tontine
  domain: contract
  minLevel: 6
  plain: Achat à plusieurs où le dernier survivant devient seul propriétaire de tout le bien.
  licence: Pacte aléatoire par lequel le survivant des acquéreurs d'un bien est réputé en avoir été seul propriétaire dès l'origine. Il ne crée pas d'indivision en propriété et exclut le partage.
  synonyms: [clause d'accroissement]
  related: [contrat aléatoire, indivision]
- headword: obligation de délivrance
  domain: contract
  minLevel: 5
  plain: Devoir du vendeur de mettre à la disposition de l'acheteur exactement la chose qui était convenue.
  licence: Devoir de mettre à la disposition de l'acquéreur une chose conforme aux spécifications convenues, avec ses accessoires. Le bailleur est tenu d'un devoir analogue.
  articles: [civ 1604, civ 1615]
  related: [garantie des vices cachés, vente]
- headword: garantie d'éviction
  domain: contract
  minLevel: 5
  plain: Protection de l'acheteur contre le vendeur ou un tiers qui prétendrait avoir des droits sur le bien.
  licence: Obligation du vendeur d'assurer à l'acquéreur une possession paisible. Il répond de tous ses propres troubles, mais seulement des troubles de droit causés par les tiers.
  articles: [civ 1626, civ 1628]
  contrasts: [garantie des vices cachés]
  related: [vente, jouissance paisible]
- headword: action rédhibitoire
  domain: contract
  minLevel: 5
  plain: Demande de l'acheteur qui veut rendre un objet atteint d'un défaut caché et être remboursé.
  licence: Demande par laquelle l'acheteur victime d'un vice caché restitue la chose et récupère tout le prix. Il choisit cette voie librement, sans avoir à s'en justifier.
  articles: [civ 1644]
  contrasts: [action estimatoire]
  related: [garantie des vices cachés]
- headword: action estimatoire
  domain: contract
  minLevel: 5
  plain: Demande de l'acheteur qui garde un objet atteint d'un défaut caché mais veut récupérer une partie du prix.
  licence: Demande par laquelle l'acheteur victime d'un vice caché conserve la chose et se fait rendre une fraction du prix. Elle reste ouverte quand la restitution est impossible.
  articles: [civ 1644]
  contrasts: [action rédhibitoire]
  related: [garantie des vices cachés, réduction du prix]
- headword: prêt
  domain: contract
  minLevel: 2
  plain: Fait de laisser quelqu'un utiliser une chose ou de l'argent qu'il devra rendre plus tard.
  licence: Contrat par lequel une chose est remise à une personne qui peut s'en servir, à charge de la restituer en nature ou par équivalent.
  articles: [civ 1874]
  related: [prêt à usage, prêt de consommation]
- headword: prêt à usage
  domain: contract
  minLevel: 5
  plain: Fait de laisser gratuitement quelqu'un se servir d'un objet, qu'il devra rendre lui-même ensuite.
  licence: Contrat essentiellement gratuit permettant de se servir d'une chose, à charge de rendre cette chose même. Celui qui la remet en demeure propriétaire.
  articles: [civ 1875, civ 1876]
  synonyms: [commodat]
  contrasts: [prêt de consommation, bail]
  related: [prêt]
- headword: prêt de consommation
  domain: contract
  minLevel: 5
  plain: Remise d'argent ou de denrées à quelqu'un qui les dépensera et devra en rendre autant.
  licence: Contrat transférant à l'emprunteur la propriété de choses fongibles, à charge d'en rendre autant de même espèce et qualité. Il peut porter intérêt.
  articles: [civ 1892, civ 1893]
  contrasts: [prêt à usage]
  related: [prêt, crédit à la consommation]
- headword: dépôt
  domain: contract
  minLevel: 4
  plain: Fait de confier un objet à quelqu'un pour qu'il le garde et le rende sur demande.
  licence: Contrat réel par lequel une personne reçoit un meuble pour le conserver puis le restituer. Elle ne peut s'en servir sans permission.
  articles: [civ 1915, civ 1930]
  contrasts: [prêt à usage]
  related: [séquestre, dépôt nécessaire, contrat réel]
- headword: dépôt nécessaire
  domain: contract
  minLevel: 6
  plain: Fait de confier ses affaires à quelqu'un dans l'urgence, à cause d'un incendie ou d'une catastrophe.
  licence: Remise d'une chose en garde sous la pression d'un accident imprévu, sans libre choix du gardien. Le code y assimile les effets apportés par le voyageur à l'hôtel.
  articles: [civ 1949, civ 1952]
  related: [dépôt]
- headword: séquestre
  domain: contract
  minLevel: 5
  plain: Garde d'un bien ou d'une somme par une personne neutre, en attendant la fin d'une dispute.
  licence: Remise d'une chose litigieuse à un tiers, qui la conserve pour la rendre à celui qui y aura droit. Conventionnelle ou judiciaire, la mesure donne aussi son nom au gardien.
  articles: [civ 1956, civ 1961]
  related: [dépôt]
- headword: mandant
  domain: contract
  minLevel: 5
  plain: Personne qui en charge une autre d'agir en son nom, par exemple en signant une procuration.
  licence: Partie qui confère à une autre le pouvoir de la représenter. Elle est tenue des actes conclus dans les limites de ce pouvoir et rembourse les frais exposés.
  articles: [civ 1998, civ 1999]
  contrasts: [mandataire]
  related: [mandat]
- headword: mandataire
  domain: contract
  minLevel: 4
  plain: Personne chargée d'agir au nom d'une autre, par exemple de signer à sa place.
  licence: Partie qui reçoit par contrat le pouvoir d'accomplir des actes juridiques pour autrui. Elle répond de ses fautes de gestion et doit rendre compte.
  articles: [civ 1992, civ 1993]
  contrasts: [mandant]
  related: [mandat, représentation]
- headword: mandat apparent
  domain: contract
  minLevel: 6
  plain: Situation où l'on est engagé par quelqu'un qui semblait, de façon crédible, avoir le droit d'agir pour soi.
  licence: Théorie engageant une personne envers le tiers qui a légitimement cru aux pouvoirs de son prétendu représentant. Depuis 1962, aucune faute du représenté n'est exigée.
  articles: [civ 1156]
  related: [mandat, théorie de l'apparence]
- headword: mandat d'intérêt commun
  domain: contract
  minLevel: 6
  plain: Mission confiée à un représentant qui profite aux deux parties, et que l'on ne peut retirer sans raison ni indemnité.
  licence: Contrat de représentation où les deux parties concourent à l'essor d'une même entreprise ou clientèle. Sa révocation sans cause légitime ni clause contraire ouvre droit à indemnité.
  related: [mandat, agent commercial]
- headword: louage d'ouvrage
  domain: contract
  minLevel: 5
  plain: Accord par lequel un professionnel indépendant, comme un plombier, réalise un travail contre paiement.
  licence: Contrat par lequel une personne s'engage, contre rémunération, à exécuter un travail de façon indépendante et sans représenter son client. Le prix peut être fixé après l'exécution.
  articles: [civ 1710]
  synonyms: [contrat d'entreprise]
  contrasts: [contrat de travail, mandat]
  related: [maître d'ouvrage, sous-traitance]
- headword: sous-traitance
  domain: contract
  minLevel: 4
  plain: Fait, pour une entreprise, de confier à une autre une partie du travail commandé par son client.
  licence: Opération par laquelle un entrepreneur fait exécuter par un autre, sous sa responsabilité, tout ou partie de son marché. La loi du 31 décembre 1975 protège le paiement de l'exécutant.
  related: [sous-contrat, action directe, louage d'ouvrage]
- headword: maître d'ouvrage
  domain: contract
  minLevel: 5
  plain: Client pour qui des travaux sont réalisés, qui les commande et qui les paie.
  licence: Personne pour le compte de laquelle des travaux sont exécutés. Elle en paie le prix, en prononce la réception et bénéficie des garanties dues par les constructeurs.
  variants: [maître de l'ouvrage]
  contrasts: [maître d'œuvre]
  related: [louage d'ouvrage, réception des travaux]
- headword: maître d'œuvre
  domain: contract
  minLevel: 5
  plain: Professionnel, souvent architecte, qui dessine un projet de construction et dirige le chantier pour son client.
  licence: Professionnel chargé de concevoir une construction et d'en diriger l'exécution pour le compte du client. Réputé constructeur, il est soumis à la responsabilité décennale.
  articles: [civ 1792-1]
  contrasts: [maître d'ouvrage]
  related: [garantie décennale]
- headword: réception des travaux
  domain: contract
  minLevel: 5
  plain: Moment où le client déclare accepter le chantier terminé, en signalant les défauts qu'il voit.
  licence: Acte contradictoire par lequel le maître accepte l'ouvrage, avec ou sans réserves. Il couvre les désordres apparents non réservés et fait courir les garanties légales.
  articles: [civ 1792-6]
  related: [garantie de parfait achèvement, garantie décennale]
- headword: marché à forfait
  domain: contract
  minLevel: 6
  plain: Contrat de travaux dont le prix total est fixé d'avance et ne bouge pas, même en cas de surprise.
  licence: Contrat d'entreprise conclu pour un prix global et définitif. Pour un bâtiment construit sur plan arrêté, aucun supplément n'est dû sans autorisation écrite et prix convenu.
  articles: [civ 1793]
  related: [louage d'ouvrage, devis]
- headword: garantie décennale
  domain: contract
  minLevel: 5
  plain: Devoir du constructeur de réparer pendant dix ans les défauts graves d'un bâtiment.
  licence: Responsabilité de plein droit des constructeurs, pendant dix ans après la réception, pour les désordres compromettant la solidité de l'ouvrage ou le rendant impropre à sa destination.
  articles: [civ 1792, civ 1792-4-1]
  contrasts: [garantie biennale, garantie de parfait achèvement]
  related: [assurance dommages-ouvrage]
- headword: garantie biennale
  domain: contract
  minLevel: 6
  plain: Devoir du constructeur de réparer pendant deux ans les équipements démontables, comme les volets ou les radiateurs.
  licence: Obligation des constructeurs de répondre, pendant au moins deux ans après la réception, de la marche des éléments d'équipement dissociables de l'ouvrage.
  articles: [civ 1792-3]
  synonyms: [garantie de bon fonctionnement]
  contrasts: [garantie décennale]
  related: [réception des travaux]
- headword: garantie de parfait achèvement
  domain: contract
  minLevel: 6
  plain: Devoir de l'entreprise de réparer tous les défauts signalés pendant l'année qui suit la fin du chantier.
  licence: Obligation de l'entrepreneur de reprendre, quelle que soit leur gravité, les désordres réservés à la réception ou notifiés dans l'année qui suit. L'usure normale en est exclue.
  articles: [civ 1792-6]
  contrasts: [garantie décennale]
  related: [réception des travaux]
- headword: retenue de garantie
  domain: contract
  minLevel: 6
  plain: Petite part du prix des travaux que le client ne verse qu'une fois les défauts corrigés.
  licence: Fraction du prix d'un marché de travaux, plafonnée à cinq pour cent, conservée pour assurer la levée des réserves. L'entrepreneur peut lui substituer une caution bancaire.
  related: [réception des travaux]
- headword: bailleur
  domain: contract
  minLevel: 4
  plain: Personne, en général le propriétaire, qui met un bien en location et en touche le loyer.
  licence: Partie qui procure à une autre la jouissance d'une chose moyennant un loyer. Elle doit la délivrer, l'entretenir et en garantir l'usage paisible.
  articles: [civ 1719]
  contrasts: [locataire]
  related: [bail]
- headword: locataire
  domain: contract
  minLevel: 2
  plain: Personne qui paie chaque mois pour habiter un logement qui ne lui appartient pas.
  licence: Partie qui obtient par un bail la jouissance temporaire d'une chose. Titulaire d'un droit personnel, elle doit payer le prix convenu et respecter la destination du bien.
  articles: [civ 1728]
  synonyms: [preneur]
  contrasts: [bailleur]
  related: [bail, loyer]
- headword: loyer
  domain: contract
  minLevel: 2
  plain: Somme payée régulièrement au propriétaire pour pouvoir habiter son logement ou utiliser son bien.
  licence: Prix, le plus souvent périodique, dû par le preneur en contrepartie de la jouissance d'une chose. Son défaut de paiement peut entraîner la résiliation du bail.
  articles: [civ 1728]
  related: [bail, prix, fermage]
- headword: congé
  domain: contract
  minLevel: 4
  plain: Message officiel par lequel le locataire ou le propriétaire annonce qu'il met fin à la location.
  licence: Acte unilatéral par lequel une partie met fin au bail en respectant un préavis. Le bailleur d'un logement doit le justifier par une reprise, une vente ou un motif légitime et sérieux.
  otherSenses: [{ domain: labour, text: "Période pendant laquelle un salarié ou un agent est autorisé à s'absenter de son travail." }]
  related: [bail d'habitation, résiliation, préavis]
- headword: colocation
  domain: contract
  minLevel: 3
  plain: Fait de louer à plusieurs un même logement pour y vivre, en partageant les frais.
  licence: Bail d'un même logement à plusieurs preneurs dont il est la résidence principale, par un contrat unique ou des contrats distincts. Leur solidarité suppose une clause.
  contrasts: [sous-location]
  related: [bail d'habitation]
- headword: sous-location
  domain: contract
  minLevel: 4
  plain: Fait de faire payer quelqu'un pour occuper un logement que l'on loue soi-même à son propriétaire.
  licence: Bail consenti à un tiers par le preneur lui-même. Permise en droit commun sauf clause contraire, elle exige l'accord écrit du bailleur pour une résidence principale.
  articles: [civ 1717]
  contrasts: [colocation]
  related: [sous-contrat, bail]
- headword: dépôt de garantie
  domain: contract
  minLevel: 4
  plain: Somme laissée au propriétaire en entrant dans un logement, et rendue au départ si tout est en ordre.
  licence: Somme remise au bailleur à la conclusion du bail pour couvrir d'éventuels impayés ou dégradations. Pour un logement nu, elle est limitée à un mois de loyer hors charges.
  contrasts: [caution]
  related: [état des lieux, bail d'habitation]
- headword: état des lieux
  domain: contract
  minLevel: 3
  plain: Description d'un logement, pièce par pièce, faite à l'arrivée puis au départ du locataire.
  licence: Constat contradictoire décrivant le bien loué à l'entrée et à la sortie. En droit commun, son absence fait présumer que le preneur a reçu un bien en bon état.
  articles: [civ 1730, civ 1731]
  related: [dépôt de garantie, réparations locatives]
- headword: trêve hivernale
  domain: contract
  minLevel: 3
  plain: Période froide de l'année pendant laquelle on ne peut normalement pas expulser un locataire.
  licence: Sursis légal aux expulsions de logement, du 1er novembre au 31 mars. Il ne joue pas en cas de relogement adapté ni pour ceux qui squattent le domicile d'autrui.
  articles: [cpce L412-6]
  related: [expulsion, bail d'habitation]
- headword: convention d'occupation précaire
  domain: contract
  minLevel: 6
  plain: Accord permettant d'utiliser un local de façon provisoire, par exemple en attendant sa démolition.
  licence: Contrat conférant une jouissance provisoire, justifiée par des circonstances particulières indépendantes de la seule volonté des parties. Il échappe aux statuts protecteurs des baux.
  articles: [com L145-5-1]
  related: [bail, bail commercial]
- headword: bail d'habitation
  domain: contract
  minLevel: 4
  plain: Contrat par lequel on loue un appartement ou une maison pour y vivre.
  licence: Louage d'un logement, soumis à la loi impérative du 6 juillet 1989 s'il sert de résidence principale. Non meublé, il dure au moins trois ans, ou six avec un bailleur personne morale.
  contrasts: [bail commercial]
  related: [bail, logement décent]
- headword: logement décent
  domain: contract
  minLevel: 4
  plain: Habitation assez grande, sûre, saine et équipée pour avoir le droit d'être louée.
  licence: Local d'habitation sans risque manifeste pour la santé ou la sécurité, répondant à des minimums de surface, d'équipement et de performance énergétique. Le bailleur est tenu de le délivrer.
  articles: [civ 1719]
  related: [bail d'habitation]
- headword: réparations locatives
  domain: contract
  minLevel: 5
  plain: Petits travaux d'entretien que l'occupant d'un logement loué doit faire lui-même, comme changer un joint.
  licence: Travaux d'entretien courant et de menue remise en état qui incombent au preneur. Il en est dispensé lorsqu'ils résultent de la vétusté ou d'une force majeure.
  articles: [civ 1754, civ 1755]
  related: [état des lieux, charges récupérables]
- headword: charges récupérables
  domain: contract
  minLevel: 5
  plain: Dépenses de l'immeuble, comme l'eau ou l'ascenseur, que le propriétaire se fait rembourser par le locataire.
  licence: Dépenses accessoires au loyer, avancées par le bailleur et remboursables par le preneur sur justification. Un décret en dresse la liste limitative pour les logements.
  synonyms: [charges locatives]
  related: [loyer, bail d'habitation]
- headword: jouissance paisible
  domain: contract
  minLevel: 5
  plain: Droit du locataire de profiter tranquillement de son logement, sans être dérangé par le propriétaire.
  licence: Usage sans trouble de la chose louée, que le bailleur doit assurer pendant tout le bail. Il ne répond pas des simples voies de fait commises par des tiers.
  articles: [civ 1719, civ 1725]
  related: [bailleur, garantie d'éviction]
- headword: délai de rétractation
  domain: contract
  minLevel: 3
  plain: Temps pendant lequel on peut annuler un achat sans donner de raison, par exemple sur Internet.
  licence: Période durant laquelle une partie peut revenir discrétionnairement sur le consentement déjà donné. Le consommateur dispose en principe de quatorze jours pour un contrat à distance ou hors établissement.
  articles: [civ 1122, conso L221-18]
  related: [consommateur, contrat hors établissement, faculté de dédit]
- headword: garantie légale de conformité
  domain: contract
  minLevel: 4
  plain: Droit de faire réparer ou remplacer gratuitement par le magasin un produit défectueux, pendant deux ans.
  licence: Obligation du vendeur professionnel de répondre envers le consommateur des défauts existant à la délivrance et apparus dans les deux ans. Réparation ou remplacement précèdent en principe réduction du prix et résolution.
  articles: [conso L217-3]
  related: [garantie des vices cachés, obligation de délivrance]
- headword: contrat hors établissement
  domain: contract
  minLevel: 5
  plain: Accord signé avec un vendeur ailleurs que dans son magasin, par exemple lors d'un démarchage à domicile.
  licence: Convention conclue entre un professionnel et un consommateur physiquement présents ailleurs qu'au lieu habituel de l'activité. Elle ouvre un droit de rétractation et interdit en principe tout paiement avant sept jours.
  articles: [conso L221-1]
  related: [délai de rétractation, consommateur]
- headword: non-professionnel
  domain: contract
  minLevel: 6
  plain: Groupement, comme un syndicat de copropriétaires, qui achète hors de tout métier et reçoit certaines protections du consommateur.
  licence: Personne morale qui contracte à des fins étrangères à toute activité de métier. Elle bénéficie d'une partie du droit de la consommation, notamment contre les clauses abusives.
  contrasts: [consommateur]
  related: [clause abusive]
- headword: pratique commerciale agressive
  domain: contract
  minLevel: 5
  plain: Méthode de vente interdite qui consiste à harceler ou intimider un client pour qu'il achète.
  licence: Procédé déloyal altérant la liberté de choix du consommateur par des sollicitations répétées et insistantes ou par la contrainte. Il constitue un délit et rend le contrat nul.
  articles: [conso L121-6]
  contrasts: [pratique commerciale trompeuse]
  related: [abus de faiblesse]
- headword: pratique commerciale trompeuse
  domain: contract
  minLevel: 4
  plain: Méthode de vente interdite qui donne au client une idée fausse du produit, comme une publicité mensongère.
  licence: Procédé déloyal induisant le consommateur en erreur par une allégation fausse, une confusion ou l'omission d'une information substantielle. Ce délit a absorbé l'ancienne publicité mensongère.
  articles: [conso L121-2]
  contrasts: [pratique commerciale agressive]
  related: [dol, consommateur]
- headword: obsolescence programmée
  domain: contract
  minLevel: 3
  plain: Fait de concevoir exprès un appareil pour qu'il tombe en panne ou devienne inutilisable plus vite.
  licence: Emploi de techniques, y compris logicielles, destinées à abréger délibérément la durée de vie d'un produit. Cette pratique constitue un délit depuis 2015.
  articles: [conso L441-2]
  related: [garantie légale de conformité]
- headword: crédit à la consommation
  domain: contract
  minLevel: 4
  plain: Argent emprunté par un particulier pour des dépenses courantes, comme une voiture ou des meubles.
  licence: Financement accordé par un professionnel à un particulier pour des besoins autres qu'une acquisition immobilière. Le prêteur vérifie la solvabilité, et l'emprunteur a quatorze jours pour se rétracter.
  contrasts: [crédit immobilier]
  related: [prêt, taux annuel effectif global]
- headword: crédit immobilier
  domain: contract
  minLevel: 4
  plain: Argent emprunté à une banque, sur de longues années, pour acheter ou construire un logement.
  licence: Financement de l'acquisition ou de la construction d'un logement par un particulier. L'offre ne peut être acceptée qu'après dix jours, et l'achat est conclu sous la condition de son obtention.
  contrasts: [crédit à la consommation]
  related: [prêt, condition suspensive]
- headword: taux annuel effectif global
  acronym: TAEG
  domain: contract
  minLevel: 5
  plain: Pourcentage qui résume tout ce que coûte un emprunt, frais compris, pour comparer les offres.
  licence: Coût total d'un crédit exprimé en pourcentage par an, incluant intérêts, frais et assurances imposées. Son omission ou son inexactitude expose le prêteur à la déchéance du droit aux intérêts.
  related: [taux d'usure, crédit à la consommation]
- headword: taux d'usure
  domain: contract
  minLevel: 5
  plain: Coût maximal, en pourcentage, qu'une banque a le droit de demander pour un prêt.
  licence: Plafond légal du coût d'un crédit, égal à la moyenne pratiquée au trimestre précédent pour des opérations comparables, majorée d'un tiers. Son dépassement est un délit.
  articles: [conso L314-6]
  related: [taux annuel effectif global]
- headword: surendettement
  domain: contract
  minLevel: 4
  plain: Situation d'un particulier qui n'arrive plus du tout à rembourser ce qu'il doit.
  licence: Impossibilité manifeste, pour une personne physique, de faire face à l'ensemble de son passif exigible et à échoir. Le débiteur de bonne foi peut saisir une commission départementale.
  articles: [conso L711-1]
  related: [rétablissement personnel, insolvabilité]
- headword: rétablissement personnel
  domain: contract
  minLevel: 5
  plain: Procédure qui efface les dettes d'un particulier lorsque sa situation ne peut plus s'arranger.
  licence: Procédure d'effacement du passif d'un particulier surendetté dont la situation est irrémédiablement compromise, avec ou sans liquidation de ses biens. Les dettes alimentaires et les amendes pénales subsistent.
  related: [surendettement]
- headword: assuré
  domain: contract
  minLevel: 4
  plain: Personne protégée par un contrat qui prévoit un versement en cas d'accident, de vol ou de décès.
  licence: Personne dont la vie, les biens ou la responsabilité sont exposés au risque garanti. Elle peut être distincte du souscripteur comme du bénéficiaire.
  related: [contrat d'assurance]
- headword: assurance vie
  domain: contract
  minLevel: 4
  plain: Contrat d'épargne dont l'argent revient à celui qui l'a ouvert ou, à sa mort, à la personne choisie.
  licence: Contrat promettant, contre des primes, un capital ou une rente selon la survie ou le décès d'une personne. Le capital versé au bénéficiaire désigné échappe à la succession, sauf primes manifestement exagérées.
  related: [stipulation pour autrui, valeur de rachat, contrat d'assurance]
- headword: valeur de rachat
  domain: contract
  minLevel: 6
  plain: Somme que l'on peut récupérer en retirant son épargne d'une assurance vie avant la fin prévue.
  licence: Montant que l'assureur sur la vie doit au souscripteur qui met fin au contrat par anticipation. Il est calculé à partir de la provision mathématique.
  related: [assurance vie]
- headword: assurance de responsabilité
  domain: contract
  minLevel: 4
  plain: Contrat grâce auquel une compagnie paie à votre place les dégâts que vous causez aux autres.
  licence: Garantie couvrant les dettes de réparation d'une personne envers les tiers. La victime dispose d'une action directe ; la faute intentionnelle ou dolosive n'est jamais couverte.
  related: [contrat d'assurance, responsabilité civile, action directe]
- headword: assurance dommages-ouvrage
  domain: contract
  minLevel: 6
  plain: Contrat pris avant un chantier pour faire payer vite les grosses réparations, sans attendre de savoir qui est fautif.
  licence: Garantie obligatoire, souscrite avant le chantier par celui qui fait construire, qui préfinance la réparation des désordres décennaux sans recherche de responsabilité. L'assureur se retourne ensuite contre les constructeurs.
  related: [garantie décennale, maître d'ouvrage, contrat d'assurance]
- headword: police d'assurance
  domain: contract
  minLevel: 4
  plain: Document qui indique ce que la compagnie couvre, ce qu'elle exclut et combien il faut la payer.
  licence: Écrit qui constate la garantie d'un risque et en précise l'étendue, les exclusions et le coût. Il est exigé pour la preuve, non pour la validité du contrat.
  related: [contrat d'assurance, exclusion de garantie]
- headword: prime d'assurance
  domain: contract
  minLevel: 4
  plain: Somme payée chaque mois ou chaque année à une compagnie pour être couvert contre un risque.
  licence: Prix dû par le souscripteur en contrepartie de la couverture d'un risque. En cas d'impayé, la garantie peut être suspendue trente jours après une mise en demeure.
  related: [contrat d'assurance]
- headword: sinistre
  domain: contract
  minLevel: 4
  plain: Accident, incendie ou vol que l'on déclare à son assurance pour être indemnisé.
  licence: Réalisation du risque prévu au contrat, qui déclenche la garantie de l'assureur. Il doit être déclaré dans le délai convenu, en principe d'au moins cinq jours ouvrés.
  related: [contrat d'assurance]
- headword: aléa
  domain: contract
  minLevel: 5
  plain: Part de hasard qui fait qu'on ignore, en signant, qui sortira gagnant d'un contrat.
  licence: Incertitude sur la survenance ou la date d'un événement, dont dépendent les gains et les pertes des parties. Son absence invalide l'assurance comme le viager.
  articles: [civ 1108]
  related: [contrat aléatoire]
- headword: principe indemnitaire
  domain: contract
  minLevel: 6
  plain: Règle selon laquelle l'assurance ne doit pas verser plus que ce que l'on a réellement perdu.
  licence: Règle des assurances de dommages limitant la prestation au montant du préjudice, afin que le sinistre n'enrichisse pas l'assuré. Les prestations forfaitaires des assurances de personnes y échappent.
  related: [sinistre, réparation intégrale]
- headword: règle proportionnelle
  domain: contract
  minLevel: 6
  plain: Baisse du remboursement quand on a déclaré à son assurance une valeur ou un risque trop faible.
  licence: Réduction de l'indemnité d'assurance à la mesure de l'insuffisance de la valeur déclarée, ou de celle de la prime après une déclaration inexacte de bonne foi.
  related: [prime d'assurance, sinistre]
- headword: exclusion de garantie
  domain: contract
  minLevel: 5
  plain: Cas que l'assurance annonce d'avance ne pas couvrir, comme la pratique d'un sport dangereux.
  licence: Disposition plaçant certains risques hors du champ de l'assurance. Conventionnelle, elle doit être formelle, limitée et très apparente, et l'assureur doit prouver qu'elle s'applique.
  related: [police d'assurance]
