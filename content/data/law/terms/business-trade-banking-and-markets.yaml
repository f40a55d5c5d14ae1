- headword: droit commercial
  domain: business
  minLevel: 4
  plain: Ensemble des règles propres aux marchands, aux sociétés et aux opérations qu'ils font pour leurs affaires.
  licence: Branche du droit privé régissant les professionnels du négoce, de l'industrie et de la banque, ainsi que leurs actes. Elle privilégie la rapidité et le crédit, par la liberté de la preuve et la solidarité.
  related: [commerçant, acte de commerce, droit privé]
- headword: tribunal des activités économiques
  domain: business
  minLevel: 6
  plain: Juridiction testée dans quelques villes pour traiter les difficultés de presque tous les professionnels, agriculteurs et associations compris.
  licence: Nom donné à titre expérimental, depuis 2025, à douze juridictions consulaires dont la compétence s'étend aux procédures amiables et collectives de presque tous les débiteurs. Les professions réglementées du droit font exception.
  acronym: TAE
  related: [tribunal de commerce, procédure collective]
- headword: juge consulaire
  domain: business
  minLevel: 5
  plain: Commerçant ou chef d'entreprise élu pour trancher bénévolement les litiges entre professionnels.
  licence: Membre non professionnel d'un tribunal de commerce, élu parmi les commerçants, artisans et dirigeants. Il prête serment, suit une formation et exerce gratuitement son mandat.
  related: [tribunal de commerce]
- headword: artisan
  domain: business
  minLevel: 2
  plain: Personne qui exerce à son compte un métier manuel, comme boulanger, plombier ou coiffeur.
  licence: Professionnel indépendant qui tire l'essentiel de ses revenus de son travail manuel qualifié, sans spéculer sur les marchandises ni sur la main-d'œuvre. Son activité est de nature civile.
  related: [commerçant, entrepreneur individuel]
- headword: profession réglementée
  domain: business
  minLevel: 4
  plain: Métier que l'on ne peut exercer qu'avec un diplôme ou une autorisation, comme médecin, avocat ou chauffeur de taxi.
  licence: Activité dont l'accès ou l'exercice est subordonné par les textes à des conditions de qualification, d'autorisation ou d'inscription. Son exercice illégal est souvent pénalement sanctionné.
  related: [ordre professionnel, liberté d'entreprendre]
- headword: micro-entrepreneur
  domain: business
  minLevel: 4
  plain: Travailleur à son compte dont la petite activité bénéficie de démarches simplifiées et de cotisations calculées sur ses recettes.
  licence: Indépendant relevant, sous des plafonds de chiffre d'affaires, d'un régime fiscal et social forfaitaire. Il s'agit d'un régime simplifié et non d'une forme juridique.
  synonyms: [auto-entrepreneur]
  related: [entrepreneur individuel]
- headword: conjoint collaborateur
  domain: business
  minLevel: 5
  plain: Personne qui travaille régulièrement, sans salaire, dans l'entreprise de celui ou celle avec qui elle vit en couple.
  licence: Statut de l'époux, du partenaire ou du concubin qui participe régulièrement à l'entreprise sans être rémunéré ni associé. Il ouvre des droits sociaux propres et est limité à cinq ans.
  articles: [com L121-4]
  related: [entrepreneur individuel]
- headword: clientèle
  domain: business
  minLevel: 4
  plain: Ensemble des personnes qui ont l'habitude d'acheter chez un commerçant ou de consulter un professionnel.
  licence: Ensemble des personnes en relation d'affaires avec un professionnel, envisagé comme une valeur. Réelle et personnelle à l'exploitant, elle est l'élément essentiel du fonds de commerce.
  related: [fonds de commerce, achalandage]
- headword: achalandage
  domain: business
  minLevel: 6
  plain: Ensemble des acheteurs de passage qu'un magasin attire grâce à son emplacement plutôt qu'à son patron.
  licence: Aptitude d'un fonds à attirer des acheteurs occasionnels par sa seule situation. La loi le cite parmi les éléments incorporels du fonds, sans lui donner de régime propre.
  related: [clientèle, fonds de commerce]
- headword: nom commercial
  domain: business
  minLevel: 5
  plain: Appellation sous laquelle une entreprise se fait connaître de ses clients, parfois différente de son identité officielle.
  licence: Appellation sous laquelle un fonds est exploité. Acquise par le premier usage public, elle se cède avec lui et est protégée par l'action en concurrence déloyale.
  related: [enseigne, dénomination sociale, fonds de commerce]
- headword: enseigne
  domain: business
  minLevel: 4
  plain: Nom ou dessin placé sur la façade d'un magasin pour que les passants le reconnaissent.
  licence: Signe extérieur, nominal ou figuratif, qui identifie un établissement dans sa localisation. Élément incorporel du fonds de commerce, elle est protégée contre la confusion.
  contrasts: [dénomination sociale]
  related: [nom commercial, fonds de commerce]
- headword: facture
  domain: business
  minLevel: 2
  plain: Document remis par un vendeur, qui détaille ce qui a été acheté et la somme à payer.
  licence: Écrit par lequel un professionnel détaille la nature, la quantité et le prix des biens ou services fournis. Obligatoire entre professionnels, elle a des fonctions probatoire, comptable et fiscale.
  articles: [com L441-9]
  related: [vente, taxe sur la valeur ajoutée]
- headword: registre du commerce et des sociétés
  domain: business
  minLevel: 4
  plain: Fichier officiel, tenu au tribunal, où les marchands et les groupements d'associés doivent s'inscrire et que chacun peut consulter.
  licence: Instrument de publicité légale tenu par les greffes, où l'immatriculation fait présumer la qualité de commerçant et confère aux groupements d'associés la personnalité morale.
  articles: [com L123-1, civ 1842]
  acronym: RCS
  related: [extrait Kbis, registre national des entreprises]
- headword: registre national des entreprises
  domain: business
  minLevel: 5
  plain: Fichier unique en ligne qui recense toutes les activités commerciales, artisanales, agricoles et indépendantes de France.
  licence: Fichier dématérialisé tenu par l'INPI depuis 2023, où sont immatriculés commerçants, artisans, agriculteurs et indépendants. Il a absorbé le répertoire des métiers, sans supprimer le RCS.
  acronym: RNE
  related: [registre du commerce et des sociétés]
- headword: extrait Kbis
  domain: business
  minLevel: 4
  plain: Document officiel qui sert de carte d'identité à une société et prouve qu'elle existe.
  licence: Document délivré par le greffe, attestant l'immatriculation d'une personne morale au RCS. Il indique notamment sa forme, son siège, ses dirigeants et les procédures collectives en cours.
  variants: [Kbis]
  related: [registre du commerce et des sociétés]
- headword: acte mixte
  domain: business
  minLevel: 5
  plain: Contrat passé entre un commerçant et une personne qui ne l'est pas, comme un achat en magasin.
  licence: Opération commerciale pour l'une des parties et civile pour l'autre. Le non-commerçant peut la prouver librement et, s'il est demandeur, choisir entre juridiction civile et consulaire.
  related: [acte de commerce]
- headword: acte de commerce par accessoire
  domain: business
  minLevel: 5
  plain: Opération ordinaire, comme l'achat d'une camionnette, soumise aux règles des affaires parce qu'un marchand la fait pour son activité.
  licence: Opération civile par nature qui emprunte la commercialité de son auteur, parce qu'il l'accomplit pour les besoins de son exploitation. Ce lien est présumé.
  contrasts: [acte de commerce par la forme]
  related: [acte de commerce]
- headword: acte de commerce par la forme
  domain: business
  minLevel: 5
  plain: Opération toujours soumise aux règles des affaires, même faite par un particulier, comme la signature d'une lettre de change.
  licence: Opération que la loi répute commerciale en raison du seul instrument employé, quels que soient son objet et son auteur. La lettre de change en est le type.
  articles: [com L110-1]
  contrasts: [acte de commerce par accessoire]
  related: [acte de commerce, lettre de change]
- headword: usage de commerce
  domain: business
  minLevel: 5
  plain: Habitude suivie depuis longtemps par les professionnels d'un secteur, qui s'applique à leurs contrats même sans être écrite.
  licence: Pratique constante d'une profession marchande ou d'une place, qui complète les contrats entre ceux qui en relèvent. Elle peut se prouver par une attestation appelée parère.
  related: [usage, coutume]
- headword: location-gérance
  domain: business
  minLevel: 5
  plain: Contrat par lequel le propriétaire d'un commerce laisse quelqu'un l'exploiter à ses risques, en échange d'un loyer.
  licence: Contrat par lequel le propriétaire d'un fonds en concède l'exploitation, contre redevance, à un preneur qui agit à ses risques et périls. Celui-ci n'a pas droit au renouvellement.
  articles: [com L144-1]
  synonyms: [gérance libre]
  contrasts: [bail commercial]
  related: [fonds de commerce]
- headword: déspécialisation
  domain: business
  minLevel: 6
  plain: Ajout ou changement d'activité dans une boutique louée, par rapport à ce que le bail prévoyait.
  licence: Modification par le preneur de l'activité prévue au bail commercial. Partielle, elle ajoute des activités connexes ou complémentaires ; plénière, elle exige l'accord du bailleur ou du juge.
  articles: [com L145-47, com L145-48]
  related: [bail commercial]
- headword: pas-de-porte
  domain: business
  minLevel: 5
  plain: Somme qu'un commerçant verse une seule fois au propriétaire pour pouvoir entrer dans un local à louer.
  licence: Droit d'entrée payé au bailleur lors de la conclusion d'un bail commercial. Selon l'intention des parties, il constitue un supplément de loyer ou une indemnité.
  related: [bail commercial]
- headword: propriété commerciale
  domain: business
  minLevel: 5
  plain: Droit pour le locataire d'une boutique d'obtenir un nouveau bail à la fin du sien, ou d'être dédommagé.
  licence: Droit d'ordre public du preneur exploitant un fonds au renouvellement de son bail ou, à défaut, à une indemnité d'éviction. Malgré son nom, ce n'est pas un droit réel.
  related: [bail commercial, indemnité d'éviction]
- headword: indemnité d'éviction
  domain: business
  minLevel: 5
  plain: Somme que le propriétaire doit au commerçant dont il refuse de renouveler le bail.
  licence: Réparation due au preneur commercial privé de renouvellement sans motif grave et légitime. Elle comprend en principe la valeur du fonds et les frais de réinstallation.
  articles: [com L145-14]
  related: [propriété commerciale, bail commercial]
- headword: agent commercial
  domain: business
  minLevel: 5
  plain: Professionnel indépendant qui cherche durablement des clients et négocie des ventes au nom d'une entreprise.
  licence: Mandataire indépendant chargé de façon permanente de négocier, voire de conclure, des contrats au nom et pour le compte d'une entreprise. La fin du contrat lui ouvre en principe droit à indemnité.
  articles: [com L134-1]
  contrasts: [commissionnaire, courtier]
  related: [mandat]
- headword: courtier
  domain: business
  minLevel: 4
  plain: Intermédiaire qui met en relation deux personnes souhaitant faire affaire, par exemple un emprunteur et une banque.
  licence: Intermédiaire indépendant qui rapproche des personnes en vue d'un contrat, sans les représenter ni y être lui-même partie. Son activité est commerciale.
  contrasts: [commissionnaire]
  related: [acte de commerce]
- headword: commissionnaire
  domain: business
  minLevel: 5
  plain: Intermédiaire qui achète, vend ou fait transporter sous son propre nom, mais pour le compte d'un client.
  licence: Intermédiaire qui contracte en son propre nom pour le compte d'un donneur d'ordre. Il est personnellement engagé envers le tiers.
  articles: [com L132-1]
  contrasts: [courtier, agent commercial]
  related: [mandat]
- headword: ducroire
  domain: business
  minLevel: 7
  plain: Promesse d'un intermédiaire de payer lui-même si le client qu'il a trouvé ne paie pas.
  licence: Engagement par lequel un intermédiaire garantit à son donneur d'ordre l'exécution du contrat par le tiers, moyennant une rémunération majorée.
  related: [commissionnaire]
- headword: contrat de franchise
  domain: business
  minLevel: 4
  plain: Accord qui permet à un commerçant indépendant d'utiliser, en payant, le nom et les méthodes d'une enseigne connue.
  licence: Convention par laquelle une entreprise fournit à un indépendant ses signes distinctifs, son savoir-faire et son assistance, contre rémunération. Une information précontractuelle est due lorsqu'une exclusivité est exigée.
  articles: [com L330-3]
  related: [savoir-faire, concession exclusive]
- headword: concession exclusive
  domain: business
  minLevel: 6
  plain: Accord par lequel un fabricant réserve à un seul revendeur la vente de ses produits dans une zone.
  licence: Contrat de distribution par lequel un fournisseur réserve un territoire à un revendeur indépendant, qui achète et revend en son nom et pour son compte.
  contrasts: [distribution sélective]
  related: [contrat de franchise]
- headword: distribution sélective
  domain: business
  minLevel: 6
  plain: Système où une marque ne laisse vendre ses produits que par des magasins répondant à ses exigences, comme en parfumerie.
  licence: Réseau dans lequel le fournisseur ne livre que des revendeurs agréés selon des critères définis, sans monopole territorial. Ceux-ci s'interdisent de revendre à des commerçants non agréés.
  contrasts: [concession exclusive]
  related: [exemption par catégorie]
- headword: contrat de transport
  domain: business
  minLevel: 4
  plain: Accord par lequel un professionnel s'engage, contre paiement, à conduire des voyageurs ou des marchandises d'un lieu à un autre.
  licence: Convention par laquelle un professionnel s'oblige, contre un prix, à déplacer une personne ou une chose en gardant la maîtrise de l'opération. Il est tenu d'une obligation de résultat.
  contrasts: [affrètement]
  related: [connaissement]
- headword: connaissement
  domain: business
  minLevel: 6
  plain: Document qui prouve qu'une marchandise a été chargée sur un navire et permet de la réclamer à l'arrivée.
  licence: Titre délivré par le transporteur maritime, qui vaut reçu, prouve le contrat et représente la marchandise. Sa transmission permet de vendre ou de gager celle-ci en cours de voyage.
  related: [contrat de transport, crédit documentaire]
- headword: affrètement
  domain: business
  minLevel: 6
  plain: Contrat par lequel un navire ou un avion est mis à la disposition de quelqu'un contre paiement.
  licence: Contrat mettant, contre rémunération, un navire ou un aéronef à la disposition d'un utilisateur. En mer, il est conclu au voyage, à temps ou coque nue, et constaté par une charte-partie.
  contrasts: [contrat de transport]
  related: [armateur]
- headword: avarie commune
  domain: business
  minLevel: 7
  plain: Sacrifice décidé par le capitaine pour sauver un navire et sa cargaison, dont le coût est partagé entre tous les intéressés.
  licence: Sacrifice ou dépense extraordinaire volontairement consenti pour le salut d'une expédition maritime en péril, et réparti entre le navire, le fret et la cargaison.
  related: [armateur]
- headword: armateur
  domain: business
  minLevel: 5
  plain: Personne ou entreprise qui équipe un navire et le fait naviguer pour le commerce ou la pêche.
  licence: Celui qui exploite un navire en son nom, qu'il en soit ou non propriétaire. Il répond de son équipage et peut en principe limiter sa responsabilité.
  related: [affrètement]
- headword: Incoterms
  domain: business
  minLevel: 6
  plain: Codes de trois lettres indiquant, dans une vente, qui paie le transport et à partir de quand l'acheteur supporte les risques.
  licence: Clauses types de la Chambre de commerce internationale répartissant frais, risques et formalités de livraison entre vendeur et acheteur. Elles ne règlent pas le transfert de propriété.
  related: [vente, usage de commerce]
- headword: chèque
  domain: business
  minLevel: 2
  plain: Papier signé par lequel on demande à sa banque de verser une somme à la personne indiquée.
  licence: Titre par lequel le titulaire d'un compte ordonne à sa banque de payer à vue une somme déterminée. Instrument de paiement et non de crédit, il suppose une provision préalable.
  contrasts: [virement]
  related: [chèque de banque, chèque sans provision, tireur]
- headword: chèque de banque
  domain: business
  minLevel: 4
  plain: Titre de paiement émis par l'établissement lui-même à la demande d'un client, ce qui assure au vendeur que l'argent existe.
  licence: Titre payable à vue qu'un établissement de crédit tire sur lui-même, après avoir débité son client. Le bénéficiaire est ainsi assuré de la provision.
  related: [chèque]
- headword: chèque sans provision
  domain: business
  minLevel: 4
  plain: Titre de paiement signé alors qu'il n'y a pas assez d'argent sur le compte, et que la banque rejette.
  licence: Titre payable à vue émis sans fonds suffisants et disponibles chez le banquier. Son émission, dépénalisée en 1991, entraîne une interdiction bancaire à défaut de régularisation.
  related: [chèque, interdiction bancaire]
- headword: interdiction bancaire
  domain: business
  minLevel: 4
  plain: Mesure qui prive une personne du droit de faire des chèques après en avoir signé un sans avoir l'argent.
  licence: Défense d'émettre des chèques consécutive à un rejet pour défaut de provision. Inscrite à la Banque de France, elle vaut pour tous les comptes et dure cinq ans, sauf régularisation.
  related: [chèque sans provision]
- headword: virement
  domain: business
  minLevel: 3
  plain: Envoi d'argent directement d'un compte à un autre, sur l'ordre de celui qui paie.
  licence: Transfert de fonds réalisé, à l'initiative du payeur, par le débit de son compte et le crédit de celui du bénéficiaire. L'ordre est en principe irrévocable dès sa réception.
  contrasts: [chèque]
  related: [monnaie scripturale]
- headword: monnaie scripturale
  domain: business
  minLevel: 4
  plain: Argent qui n'existe que sous forme de sommes inscrites sur des comptes, et non de pièces ou de billets.
  licence: Ensemble des soldes disponibles des comptes bancaires, qui circulent par jeu d'écritures au moyen de virements, de cartes, de prélèvements ou de chèques.
  related: [virement, cours légal]
- headword: cours légal
  domain: business
  minLevel: 5
  plain: Qualité des pièces et des billets qu'un commerçant ne peut en principe pas refuser en paiement.
  licence: Qualité d'un signe monétaire que tout créancier doit accepter pour sa valeur nominale. Le débiteur doit toutefois faire l'appoint et respecter les plafonds de paiement en espèces.
  related: [monnaie scripturale, paiement]
- headword: compte courant
  domain: business
  minLevel: 5
  plain: Arrangement, souvent entre une banque et une entreprise, où tout ce que chacune doit à l'autre se fond en un seul solde.
  licence: Convention par laquelle deux personnes fondent leurs créances réciproques en un solde unique, exigible à la clôture. Le langage ordinaire donne aussi ce nom au compte de dépôt.
  related: [compte de dépôt]
- headword: compte de dépôt
  domain: business
  minLevel: 4
  plain: Service bancaire de tous les jours, où l'on reçoit son salaire et d'où l'on paie ses dépenses.
  licence: Convention par laquelle une banque reçoit les fonds d'un client, à charge de les restituer à vue et d'assurer ses paiements. Pour un particulier, elle doit être écrite.
  synonyms: [compte à vue]
  related: [compte courant, droit au compte]
- headword: droit au compte
  domain: business
  minLevel: 4
  plain: Possibilité, pour une personne refusée par les banques, d'en faire désigner une qui devra l'accepter comme cliente.
  licence: Faculté, pour qui s'est vu refuser l'accès à une banque, d'obtenir de la Banque de France la désignation d'un établissement tenu de fournir gratuitement les services de base.
  related: [compte de dépôt, Banque de France]
- headword: secret bancaire
  domain: business
  minLevel: 4
  plain: Obligation pour ceux qui tiennent nos comptes de ne pas révéler ce qu'ils savent de notre argent.
  licence: Obligation, pénalement sanctionnée, faite aux établissements de crédit de taire les informations confidentielles sur leurs clients. Elle est inopposable notamment au juge pénal, au fisc et aux superviseurs.
  related: [secret professionnel]
- headword: monopole bancaire
  domain: business
  minLevel: 6
  plain: Règle qui réserve à des établissements autorisés le droit de prêter habituellement de l'argent et de recevoir les dépôts du public.
  licence: Interdiction faite à toute personne non agréée d'effectuer à titre habituel des opérations de crédit ou de recevoir des fonds remboursables du public. Pénalement sanctionnée, elle connaît de nombreuses dérogations.
  related: [établissement de crédit]
- headword: établissement de crédit
  domain: business
  minLevel: 5
  plain: Nom juridique d'une banque, autorisée à recevoir l'argent du public et à en prêter.
  licence: Entreprise agréée dont l'activité consiste à recevoir du public des fonds remboursables et à consentir des prêts pour son propre compte. Son agrément relève de la Banque centrale européenne.
  related: [monopole bancaire]
- headword: Banque de France
  domain: business
  minLevel: 3
  plain: Institution publique qui met les billets en circulation dans notre pays et traite les dossiers des personnes surendettées.
  licence: Institut d'émission national, créé en 1800, indépendant du Gouvernement et membre de l'Eurosystème. Il met en œuvre la politique monétaire, veille à la stabilité financière et tient les fichiers d'incidents.
  related: [Autorité de contrôle prudentiel et de résolution, droit au compte]
- headword: Autorité de contrôle prudentiel et de résolution
  domain: business
  minLevel: 6
  plain: Organisme qui surveille la solidité des banques et des assureurs et protège leurs clients.
  licence: Superviseur français des secteurs de la banque et de l'assurance, adossé à la Banque de France. Doté de pouvoirs de police et de sanction, il assiste la Banque centrale européenne.
  acronym: ACPR
  contrasts: [Autorité des marchés financiers]
  related: [établissement de crédit]
- headword: TRACFIN
  domain: business
  minLevel: 5
  plain: Service de l'État qui reçoit les signalements de mouvements d'argent suspects et enquête sur leur origine.
  licence: Cellule française de renseignement financier, rattachée au ministère de l'Économie, qui analyse les déclarations de soupçon en matière de blanchiment et de financement du terrorisme.
  related: [blanchiment]
- headword: effets de commerce
  domain: business
  minLevel: 5
  plain: Écrits qui donnent droit à une somme à une date proche et que les entreprises se transmettent pour payer ou emprunter.
  licence: Catégorie de titres négociables constatant une créance de somme d'argent à court terme et servant à son paiement. Ils circulent par endossement.
  variants: [effet de commerce]
  contrasts: [valeurs mobilières]
  related: [lettre de change, billet à ordre]
- headword: billet à ordre
  domain: business
  minLevel: 5
  plain: Écrit transmissible par lequel une personne promet de payer elle-même une somme à une date fixée.
  licence: Titre négociable par lequel le souscripteur s'engage à payer lui-même, à l'échéance, une somme déterminée au bénéficiaire ou à un porteur ultérieur. Il n'est pas commercial par la forme.
  articles: [com L512-1]
  contrasts: [lettre de change]
  related: [effets de commerce]
- headword: effet de complaisance
  domain: business
  minLevel: 7
  plain: Traite signée d'un commun accord sans vraie dette, pour tromper une banque et obtenir de l'argent.
  licence: Titre cambiaire créé sans créance réelle ni intention de payer, afin de procurer un crédit factice. Nul entre les complices, il les oblige envers le porteur de bonne foi.
  related: [lettre de change, effets de commerce]
- headword: escompte
  domain: business
  minLevel: 5
  plain: Avance qu'une banque fait à une entreprise en lui rachetant une traite avant sa date de paiement.
  licence: Crédit par lequel une banque acquiert un effet non échu et en avance le montant, moins ses intérêts et commissions. Elle conserve un recours contre le remettant.
  otherSenses: [{ domain: contract, text: "Réduction de prix accordée à l'acheteur qui paie avant l'échéance." }]
  related: [effets de commerce, affacturage, cession Dailly]
- headword: endossement
  domain: business
  minLevel: 5
  plain: Signature mise au verso d'un chèque ou d'une traite pour le transmettre ou le faire encaisser.
  licence: Mode de transmission d'un titre à ordre par une signature apposée sur celui-ci. Il est translatif, de procuration ou pignoratif.
  articles: [com L511-8]
  contrasts: [aval]
  related: [effets de commerce]
- headword: aval
  domain: business
  minLevel: 5
  plain: Signature par laquelle une personne garantit qu'elle paiera une traite si celui qui la doit ne le fait pas.
  licence: Garantie cambiaire par laquelle une personne s'oblige solidairement au paiement d'un effet pour l'un des signataires. Faute d'indication, sur une lettre de change, elle est réputée donnée pour le tireur.
  articles: [com L511-21]
  contrasts: [endossement]
  related: [cautionnement, lettre de change]
- headword: protêt
  domain: business
  minLevel: 6
  plain: Constat officiel qu'une traite ou un chèque a été présenté et n'a pas été payé ou accepté.
  licence: Acte authentique constatant le refus de paiement ou d'acceptation d'un effet. Sauf dispense, il conditionne les recours du porteur contre les garants.
  related: [recours cambiaire]
- headword: tireur
  domain: business
  minLevel: 5
  plain: Personne qui rédige un chèque ou une traite et donne ainsi l'ordre de payer.
  licence: Émetteur d'une lettre de change ou d'un chèque, qui donne l'ordre de payer. Il doit fournir la provision et garantit le paiement.
  contrasts: [tiré]
  related: [lettre de change, chèque]
- headword: tiré
  domain: business
  minLevel: 5
  plain: Celui qui reçoit l'ordre de payer un chèque ou une traite, par exemple la banque.
  licence: Destinataire de l'ordre de payer contenu dans une lettre de change ou un chèque. Dans la première, il ne devient débiteur cambiaire que par son acceptation.
  contrasts: [tireur]
  related: [lettre de change, chèque]
- headword: recours cambiaire
  domain: business
  minLevel: 6
  plain: Droit pour celui qui détient une traite impayée de réclamer la somme à n'importe lequel de ceux qui l'ont signée.
  licence: Action du porteur impayé d'un effet contre ses signataires, tenus solidairement. Soumise à de brèves prescriptions, elle est en grande partie perdue par le porteur négligent.
  related: [protêt, lettre de change]
- headword: cession Dailly
  domain: business
  minLevel: 6
  plain: Transfert à une banque, par une simple liste signée, des factures qu'une entreprise doit encaisser, afin d'obtenir un crédit.
  licence: Transmission de créances professionnelles à un établissement de crédit par la remise d'un bordereau, à titre d'escompte ou de garantie. Elle est opposable aux tiers dès la date portée sur celui-ci.
  variants: [bordereau Dailly]
  related: [cession de créance, affacturage]
- headword: affacturage
  domain: business
  minLevel: 5
  plain: Contrat par lequel une entreprise confie à une société spécialisée les sommes dues par ses clients, pour être payée sans attendre.
  licence: Convention par laquelle une entreprise transfère ses créances à un établissement qui les recouvre, peut en avancer le montant et garantit généralement l'insolvabilité. Le transfert s'opère d'ordinaire par subrogation.
  synonyms: [factoring]
  related: [cession Dailly, escompte]
- headword: crédit-bail
  domain: business
  minLevel: 5
  plain: Location d'un matériel acheté par une société financière, que l'entreprise utilisatrice peut racheter à la fin.
  licence: Opération par laquelle un établissement achète un bien professionnel pour le louer à son client, avec une option d'achat à un prix tenant compte des loyers versés.
  synonyms: [leasing]
  related: [bail, établissement de crédit]
- headword: crédit documentaire
  domain: business
  minLevel: 6
  plain: Promesse d'une banque de payer un vendeur étranger dès qu'il présente les papiers prouvant l'envoi de la marchandise.
  licence: Engagement pris par une banque, sur ordre de l'acheteur, de payer le vendeur contre remise de pièces conformes. Il est indépendant du contrat de vente, sauf fraude.
  related: [connaissement]
- headword: magasins généraux
  domain: business
  minLevel: 7
  plain: Entrepôts autorisés où des professionnels déposent des marchandises qu'ils peuvent ensuite vendre ou donner en garantie sans les déplacer.
  licence: Entrepôts agréés par le préfet, habilités à délivrer des titres qui permettent de céder ou de gager les marchandises déposées sans les déplacer.
  related: [gage, warrant]
- headword: valeurs mobilières
  domain: business
  minLevel: 5
  plain: Titres émis en série par une société, comme les actions et les obligations, que l'on peut acheter et revendre facilement.
  licence: Titres négociables et fongibles conférant des droits identiques par catégorie, qui donnent accès au capital de l'émetteur ou à une créance sur lui.
  articles: [com L228-1]
  variants: [valeur mobilière]
  related: [titre financier, instrument financier, action]
- headword: titre financier
  domain: business
  minLevel: 6
  plain: Action, obligation ou part de fonds, qui n'existe plus sur papier mais par une inscription au nom de son propriétaire.
  licence: Instrument négociable et dématérialisé, représentant du capital, une créance ou une part d'organisme de placement collectif. Il est inscrit en compte ou dans un registre distribué.
  related: [instrument financier, valeurs mobilières]
- headword: instrument financier
  domain: business
  minLevel: 6
  plain: Nom général de tous les produits échangés sur les marchés, des actions aux contrats qui parient sur un prix futur.
  licence: Catégorie légale réunissant les titres, tels qu'actions et obligations, et les contrats à terme, tels qu'options et swaps. Elle délimite le champ du droit des marchés.
  related: [titre financier, valeurs mobilières]
- headword: emprunt obligataire
  domain: business
  minLevel: 5
  plain: Façon pour une société ou un État de se faire prêter de l'argent par de nombreux investisseurs, qui reçoivent des titres.
  licence: Financement par émission de titres de créance négociables conférant les mêmes droits pour un même nominal. Les porteurs, créanciers et non associés, sont en principe groupés en une masse.
  contrasts: [augmentation de capital]
  related: [valeurs mobilières, obligation convertible]
- headword: obligation convertible
  domain: business
  minLevel: 6
  plain: Titre de prêt à une société, que son détenteur peut choisir d'échanger contre des actions au lieu d'être remboursé.
  licence: Titre de créance donnant à son porteur la faculté de le transformer en actions de l'émetteur, selon une parité fixée à l'émission.
  related: [emprunt obligataire, valeurs mobilières]
- headword: marché réglementé
  domain: business
  minLevel: 6
  plain: Bourse officiellement reconnue, où les titres s'échangent selon des règles strictes et sous surveillance.
  licence: Plateforme d'échange d'instruments financiers reconnue par l'autorité publique, dont les règles sont approuvées par le régulateur. L'admission y emporte les obligations d'information les plus fortes.
  related: [société cotée, Autorité des marchés financiers]
- headword: introduction en bourse
  domain: business
  minLevel: 4
  plain: Opération par laquelle une société propose pour la première fois ses actions sur un marché ouvert à tous.
  licence: Première admission des actions d'une société aux négociations sur un marché, par cession de titres existants ou émission de titres nouveaux. Elle suppose en principe un prospectus.
  related: [société cotée, marché réglementé]
- headword: franchissement de seuil
  domain: business
  minLevel: 6
  plain: Fait, pour un actionnaire d'une société cotée, de passer au-dessus ou au-dessous d'un pourcentage qui l'oblige à se déclarer.
  licence: Passage d'une participation au-delà ou en deçà d'une fraction déterminée du capital ou des votes d'un émetteur coté. Faute de déclaration, les actions excédentaires sont privées du droit de vote.
  articles: [com L233-7]
  related: [action de concert, société cotée]
- headword: action de concert
  domain: business
  minLevel: 6
  plain: Accord entre des investisseurs qui s'entendent pour acheter des titres ou voter ensemble, afin de peser sur une société.
  licence: Accord conclu en vue d'acquérir, de céder ou d'exercer des droits de vote pour mener une politique commune envers une société ou la contrôler. Les participations sont alors additionnées.
  articles: [com L233-10]
  related: [franchissement de seuil, pacte d'associés]
- headword: offre publique d'achat
  domain: business
  minLevel: 4
  plain: Proposition faite à tous les actionnaires d'une société cotée de leur reprendre leurs titres contre de l'argent, pour la contrôler.
  licence: Engagement irrévocable d'acquérir contre un prix en numéraire les titres d'un émetteur coté, sous le contrôle du régulateur. Amicale ou hostile, elle respecte l'égalité des actionnaires.
  acronym: OPA
  contrasts: [offre publique d'échange]
  related: [société cotée, retrait obligatoire]
- headword: offre publique d'échange
  domain: business
  minLevel: 6
  plain: Proposition faite à tous les actionnaires d'une société cotée de leur reprendre leurs titres en les payant avec d'autres titres.
  licence: Engagement irrévocable d'acquérir les actions d'un émetteur coté en remettant d'autres titres selon une parité annoncée, sous le contrôle du régulateur.
  acronym: OPE
  contrasts: [offre publique d'achat]
  related: [société cotée]
- headword: retrait obligatoire
  domain: business
  minLevel: 6
  plain: Rachat forcé des derniers petits actionnaires d'une société cotée par celui qui en possède déjà presque tout.
  licence: Transfert forcé, contre indemnité et à l'issue d'une offre publique, des titres des minoritaires ne représentant pas plus du dixième du capital et des droits de vote.
  synonyms: [squeeze-out]
  related: [offre publique d'achat]
- headword: information privilégiée
  domain: business
  minLevel: 6
  plain: Renseignement précis et encore secret sur une société, qui ferait bouger le prix de ses actions s'il était connu.
  licence: Donnée précise et non publique concernant un émetteur ou un instrument financier, susceptible d'en influencer sensiblement le cours. Son détenteur doit s'abstenir de l'utiliser et de la transmettre.
  related: [délit d'initié]
- headword: délit d'initié
  domain: business
  minLevel: 4
  plain: Fait d'acheter ou de vendre en bourse en profitant d'un renseignement important que le public ne connaît pas encore.
  licence: Infraction consistant à utiliser sciemment une information privilégiée pour réaliser des opérations sur les instruments financiers concernés. Un aiguillage évite le cumul des poursuites pénale et administrative.
  contrasts: [manipulation de cours]
  related: [information privilégiée]
- headword: manipulation de cours
  domain: business
  minLevel: 6
  plain: Manœuvre destinée à faire monter ou baisser artificiellement le prix d'un titre en bourse.
  licence: Abus de marché consistant, par des ordres ou des opérations, à donner des indications trompeuses sur un instrument financier ou à fixer son prix à un niveau artificiel.
  contrasts: [délit d'initié]
  related: [Autorité des marchés financiers]
- headword: Autorité des marchés financiers
  domain: business
  minLevel: 4
  plain: Organisme indépendant qui surveille la Bourse, protège les épargnants et punit ceux qui trichent.
  licence: Régulateur indépendant créé en 2003, doté de la personnalité morale, qui veille à la protection de l'épargne investie et à l'information des investisseurs. Il comprend un collège et une commission des sanctions.
  acronym: AMF
  contrasts: [Autorité de la concurrence]
  related: [autorité publique indépendante, marché réglementé]
- headword: titrisation
  domain: business
  minLevel: 6
  plain: Technique par laquelle une banque revend des prêts qu'elle a accordés, transformés en produits que des investisseurs achètent.
  licence: Opération transférant des créances ou des risques à un organisme qui les finance en émettant des valeurs négociables, remboursées par les flux correspondants.
  related: [titre financier, cession de créance]
- headword: organisme de placement collectif
  domain: business
  minLevel: 6
  plain: Fonds qui réunit l'épargne de nombreuses personnes et la fait investir par des professionnels.
  licence: Véhicule qui recueille les capitaux de plusieurs investisseurs pour les gérer selon une politique définie. Il prend notamment la forme d'une SICAV ou d'un fonds commun sans personnalité morale.
  acronym: OPC
  related: [titre financier, société civile de placement immobilier]
- headword: société civile de placement immobilier
  domain: business
  minLevel: 6
  plain: Structure qui réunit l'épargne du public pour acheter des bureaux ou des logements, et en reverse les loyers.
  licence: Véhicule d'investissement collectif autorisé à offrir ses parts au public pour acquérir et gérer un patrimoine locatif. Il est administré par un gestionnaire agréé.
  acronym: SCPI
  related: [organisme de placement collectif, société civile immobilière]
- headword: financement participatif
  domain: business
  minLevel: 4
  plain: Collecte d'argent sur internet auprès d'un grand nombre de personnes pour réaliser un projet.
  licence: Collecte de fonds auprès du public, par une plateforme en ligne, sous forme de dons, de prêts ou de souscriptions de titres, au profit d'un projet déterminé.
  synonyms: [crowdfunding]
  related: [monopole bancaire]
- headword: actif numérique
  domain: business
  minLevel: 5
  plain: Valeur qui n'existe que sous forme informatique, comme le bitcoin, et s'échange sans être garantie par une banque centrale.
  licence: Représentation électronique d'une valeur ou d'un droit, transférable et conservée notamment au moyen d'un registre distribué. Issue de la loi PACTE, la notion cède la place à celle, européenne, de crypto-actif.
  variants: [crypto-actif]
  related: [cours légal]
